// Regular expression sources that the phrase patterns share. None has a capturing group.

export const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(
  ' ',
);

export const COUNT = `(?:[1-9]\\d{0,2}|${NUMBER_WORDS.join('|')})`;
export const FULL_WEEKDAY = '(?:mon|tues|wednes|thurs|fri|satur|sun)day';
export const WEEKDAY = `(?:${FULL_WEEKDAY}|mon|tues?|wed|thu(?:rs?)?|fri|sat|sun)`;
export const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|' +
  'sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
export const ORDINAL = '\\d{1,2}(?:st|nd|rd|th)';
export const DAY_PERIOD = '(?:morning|afternoon|evening|night)';

const DAY = `(?:the )?(?:${ORDINAL}|\\d{1,2})`;
export const DAY_AND_MONTH = `(?:${DAY} (?:of )?${MONTH}|${MONTH}\\.? ${DAY})`;

/** Matches the longest of `alternatives` that is whole words at the end of a text. */
export function createTrailingPattern(alternatives: string[]): RegExp {
  return new RegExp(`(?<=^| )(?:${alternatives.join('|')})$`, 'i');
}
