import { listDueDateChoices } from './dueDateChoices';

test('offers no date, today, tomorrow and Monday', () => {
  const dueDates = listDueDateChoices('2027-01-08').map(choice => choice.dueDate);

  expect(dueDates).toEqual([null, '2027-01-08', '2027-01-09', '2027-01-11']);
});

test.each([
  ['Sunday', '2027-01-10'],
  ['Monday', '2027-01-11'],
])('offers the following Monday on a %s', (_weekday, today) => {
  expect(listDueDateChoices(today)[3]).toMatchObject({ label: 'Next Mon', dueDate: '2027-01-18' });
});
