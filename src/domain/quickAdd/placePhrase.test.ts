import { buildLocationTask, NOW } from '../../../test/factories';
import { parseQuickAdd } from '../quickAdd';

/** Each name is also its location task's id. */
function parseWithPlaces(text, placeNames) {
  const locationTasks = placeNames.map(placeName =>
    buildLocationTask({ id: placeName, placeName }),
  );
  return parseQuickAdd(text, { nowMs: NOW, locationTasks });
}

test.each([
  ['at post office', 'Post Office'],
  ['AT POST OFFICE', 'Post Office'],
  ['at the post office.', 'Post Office'],
  ['@post office', 'Post Office'],
  ['at cafe zoe', 'Café Zoë'],
  ['at Café', 'cafe'],
  ['at corner shop', 'The Corner Shop'],
  ['at sainsburys', 'Sainsbury’s'],
  ['at Smith & Co.', 'Smith & Co.'],
  ['at shop (east)', 'Shop (East)'],
  ['at kiosk at the station', 'Kiosk at the Station'],
  ['at Ruby Tuesday', 'Ruby Tuesday'],
  ['at 郵便局', '郵便局'],
])('matches "%s" to the saved place %s', (phrase, placeName) => {
  const result = parseWithPlaces(`Stamps ${phrase}`, ['Station', placeName]);

  expect(result).toStrictEqual({ title: 'Stamps', locationTaskId: placeName });
});

test.each([
  ['no place is saved', 'Stamps at post office', []],
  ['only a part of the name is typed', 'Stamps at post', ['Post Office']],
  ['more words follow the name', 'Stamps at post office counter', ['Post Office']],
  ['two places have the name', 'Milk at Tesco', ['Tesco', 'TESCO']],
  ['"at" is missing', 'Call post office', ['Post Office']],
  ['"at" ends another word', 'Take the cat home', ['Home']],
  ['"at" belongs to the verb', 'Look at gym', ['Gym']],
])('keeps the text when %s', (_, text, placeNames) => {
  expect(parseWithPlaces(text, placeNames)).toStrictEqual({ title: text });
});

test.each(['Stamps at the post office tomorrow', 'Stamps tomorrow at the post office'])(
  'reads both the place and the date of "%s"',
  text => {
    expect(parseWithPlaces(text, ['Post Office'])).toStrictEqual({
      title: 'Stamps',
      dueDate: '2027-01-09',
      locationTaskId: 'Post Office',
    });
  },
);

test('keeps an unknown place in the title of a dated task', () => {
  const result = parseWithPlaces('Stamps at the kiosk tomorrow', ['Post Office']);

  expect(result).toStrictEqual({ title: 'Stamps at the kiosk', dueDate: '2027-01-09' });
});

test('keeps the place in the title of a schedule, which cannot be attached', () => {
  const result = parseWithPlaces('Yoga at the gym every Monday', ['Gym']);

  expect(result).toStrictEqual({
    title: 'Yoga at the gym',
    rule: expect.objectContaining({ weekdays: [1] }),
  });
});
