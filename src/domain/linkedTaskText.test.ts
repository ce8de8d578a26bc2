import { getLinkedTaskText } from './linkedTaskText';

test.each([
  ['blank details give the place name', '', { title: 'Post Office', note: '' }],
  [
    'the first line is the title',
    'Parcel\nBring ID\nAsk for stamps',
    { title: 'Parcel', note: 'Bring ID\nAsk for stamps' },
  ],
  [
    'a long first line continues in the note',
    `${'a'.repeat(205)}\nBring ID`,
    { title: 'a'.repeat(200), note: 'aaaaa\nBring ID' },
  ],
  [
    'a long first line breaks between words',
    `${'a'.repeat(196)} parcel`,
    { title: 'a'.repeat(196), note: 'parcel' },
  ],
  ['an emoji is never split', '📦'.repeat(201), { title: '📦'.repeat(200), note: '📦' }],
])('%s', (_description, details, expectedText) => {
  expect(getLinkedTaskText({ placeName: 'Post Office', details })).toEqual(expectedText);
});
