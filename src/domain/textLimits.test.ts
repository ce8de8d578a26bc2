import { NOTE_RULE, TITLE_RULE, validateText } from './textLimits';

test.each([
  ['a blank title', ' \n ', TITLE_RULE, 'Enter a title.'],
  ['a blank note', '', NOTE_RULE, null],
  ['a title of 200 emoji between spaces', ` ${'🥛'.repeat(200)} `, TITLE_RULE, null],
  [
    'a title of 201 characters',
    'a'.repeat(201),
    TITLE_RULE,
    'Shorten the title by 1 character. The limit is 200.',
  ],
  [
    'a note of 1,005 characters',
    'a'.repeat(1005),
    NOTE_RULE,
    'Shorten the note by 5 characters. The limit is 1,000.',
  ],
])('validates %s', (_description, text, rule, expectedMessage) => {
  expect(validateText(text, rule)).toBe(expectedMessage);
});
