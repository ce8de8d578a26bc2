import fc from 'fast-check';
import { buildLocationTask, NOW, TODAY } from '../../test/factories';
import { parseQuickAdd } from './quickAdd';

const context = { nowMs: NOW, locationTasks: [buildLocationTask({ placeName: 'Post Office' })] };

const PLAIN_LINES = {
  'a word that is also a weekday or a month': [
    'Buy sun cream',
    'Enjoy the sun',
    'Get some sun',
    'Read up on sun',
    'Call May',
    'Email April',
    'Prepare for the march',
    'Study for the SAT',
    'Work on SAT',
    'Clean where the dog sat',
    'Get wed',
    'Buy The Sun',
    'Sunday roast',
  ],
  'a name': [
    'Watch Black Friday',
    'shop black friday',
    'Read USA Today',
    'read usa today',
    'Watch Wednesday',
    'Cancel Psychology Today',
    'Renew Guardian Weekly',
    'Listen to The Daily',
    'Dinner at Ruby Tuesday',
    'Watch The Day After Tomorrow',
    'Rent Edge of Tomorrow',
    'Borrow Around the World in 80 Days',
    'Plan Easter Sunday',
    'Watch High Noon',
    'Watch Friday the 13th',
    'Watch Born on the Fourth of July',
  ],
  'a number': [
    'Read chapter 12',
    'Order 1/2 kg flour',
    'Fix 2nd floor light',
    'Table for 4',
    'Meet at 5 Elm Street',
    'Read John 3:16',
    'Read Matthew 18:20',
    'Sell shares at 10',
    'Bake at 180',
    'Buy stamps at 1.35',
    'Buy a spanner 3/4',
    'Buy drill bit 5/16',
    'Keep the fridge on 24/7',
    'Upgrade to 10.15',
    'Tax return 2027',
    'Call 020 7946 0958',
    'Budget March 2027',
    'Buy fuse 5a',
    'Find 50p',
  ],
  'a duration': [
    'Boil eggs for 10 minutes',
    'Meditate 10 minutes',
    'Run 5k in 30 minutes',
    'Learn Spanish in 30 days',
    'Book hotel for 3 days',
    'Wait a second',
    'Back in a minute',
  ],
  'a vague time': [
    'Do it now',
    'Call Sam later',
    'Plan the weekend',
    'Date night',
    'Tax in April',
    'Repaint next year',
  ],
  'an ambiguous date or time': [
    'Dentist on 3/4',
    'Pay rent on the last day of the month',
    'Dentist 03/04/2027',
    'Call Sam at 5',
    'Taxi at 5:30',
    'Taxi tomorrow at 5:30',
    'Dinner tomorrow at 8:30',
    'Call Sam at 9:30',
    'Submit on Monday at midnight',
    'Taxi tonight at 1am',
    'Call Sam at 5pm EST',
    'Dentist tomorrow?',
  ],
  'a past date or time': [
    'Log the run yesterday',
    'File notes last Friday',
    'Claim lunch on 3 Jan',
    'Claim taxi on 20 Dec',
    'Invoice 3 Feb 2026',
    'Invoice 2026-12-01',
    'Call Sam today at 9am',
    'Parcel sent 3 days ago',
  ],
  'an impossible date or time': [
    'Party on 30 Feb',
    'Party on 30 Feb 2027',
    'Party on Mon 3 Feb',
    'Pay on the 32nd',
    'Call at 25:00',
    'Call at 13pm',
    'Call at 10:75',
    'Pay every month on the 32nd',
    'Pay every month on the 0th',
    'Pay every year on 30 Feb',
    'Pay every 0 weeks',
    'Pay every 100 weeks',
  ],
  'a date that the sentence needs': [
    'Book a table for Friday',
    'Pack for tomorrow',
    'Move the meeting to Monday',
    'Pause milk until 3 Feb',
    'Pay before Friday',
    'Set alarm for 7am',
    'Reflect on today',
    'The party is tomorrow',
    'Swap a Sunday',
    'Ask if Sam is free on Monday',
    'Switch the plan to monthly',
    'Tomorrow call Sam at 5pm',
    'On Monday call Sam at 5pm',
    'Book a table for Monday at 7pm',
    "Read tomorrow's agenda",
  ],
  'a day that earlier words change': [
    'Call a week tomorrow',
    'Call 2 weeks on Monday',
    'Dentist in March on the 3rd',
    'Party next year on 3 Feb',
    'Club on the third Monday',
    'Call early next week',
    'Dentist 3 Feb 28',
    'Dentist 3 Feb 28 at 2pm',
    'Milk use by 12 Jan',
  ],
  'a range or a choice': [
    'Holiday 3-5 Feb',
    'Holiday 3 - 5 Feb',
    'Holiday 3 Feb to 5 Feb',
    'Plumber 9am - 5pm',
    'Plumber 2-4pm',
    'Plumber between 2pm and 4pm',
    'Gym Monday or Tuesday',
    'Gym Monday, Wednesday',
    'Away Monday - Friday',
  ],
  'a rule that a schedule cannot hold': [
    'Water every 3 days',
    'Shave every other day',
    'Water every 3 days at 5pm',
    'Club every 2nd Tuesday',
    'Club every first Monday',
    'Pills twice daily',
    'Pills 3 times daily',
    'Stretch every hour',
    'Gym every week starting Monday',
    'Gym every day except Sunday',
    'Gym every Monday until 3 Feb',
    'Club on the first Monday of every month',
    'Gym every Mon to Fri',
  ],
  'a phrase with no title': [
    'Tomorrow',
    'Next Monday',
    'On Friday',
    'At 5pm',
    'Tomorrow at 5pm',
    'Every day',
    'Every other Tuesday',
    '3 Feb',
    'At post office',
    'Tomorrow at post office',
    '- tomorrow',
    '',
  ],
};

describe.each(Object.entries(PLAIN_LINES))('%s', (_, lines) => {
  test.each(lines)('keeps "%s" as typed', line => {
    expect(parseQuickAdd(line, context)).toStrictEqual({ title: line });
  });
});

test('trims a line that has no phrase', () => {
  expect(parseQuickAdd('  Buy milk. ', context)).toStrictEqual({ title: 'Buy milk.' });
});

test('keeps the spacing, markup and emoji of the title', () => {
  const { title } = parseQuickAdd('Buy  <b>100%</b> 🍫 tomorrow', context);

  expect(title).toBe('Buy  <b>100%</b> 🍫');
});

test('does not parse text that is far over the title limit', () => {
  const text = `${'word '.repeat(200)}tomorrow`;

  expect(parseQuickAdd(text, context)).toStrictEqual({ title: text });
});

describe('any sequence of phrase words', () => {
  const words =
    'Call at on by in the every other next this 3 12 31st 5pm 9:30 Feb Friday sun month weeks days hours tomorrow tonight morning post office , - .';
  const lineArbitrary = fc
    .array(fc.constantFrom(...words.split(' ')), { minLength: 1, maxLength: 6 })
    .map(lineWords => lineWords.join(' '));
  const parameters = { seed: 1, numRuns: 1000 };

  test('gives a title that is the start of the line', () => {
    fc.assert(
      fc.property(lineArbitrary, line => {
        const { title } = parseQuickAdd(line, context);
        return title !== '' && line.startsWith(title);
      }),
      parameters,
    );
  });

  test('gives no past date', () => {
    fc.assert(
      fc.property(lineArbitrary, line => {
        const { dueDate, rule } = parseQuickAdd(line, context);
        return (dueDate ?? rule?.startDate ?? TODAY) >= TODAY;
      }),
      parameters,
    );
  });
});
