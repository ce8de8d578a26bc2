import {
  COUNT,
  createTrailingPattern,
  DAY_AND_MONTH,
  FULL_WEEKDAY,
  MONTH,
  ORDINAL,
  WEEKDAY,
} from './patterns';

/** A title does not end in one of these, so the words after it are part of its sentence. */
const INCOMPLETE_ENDING = createTrailingPattern([
  'the|an|my|our|your|their|its|every|each|other|any|some|next|last|past|previous|following|coming',
  'for|of|to|from|at|with|until|till?|since|before|after|between|through|thru|about|around|except',
  'and|or|but|not|than|&|is|are|was|were|starting|ending|beginning|dated|re|alternate',
  `once|twice|\\d+x|${COUNT} times|\\d+ [-–—]`,
]);

/** These change the day that follows: "the 3rd Monday", "a week tomorrow", "in March on the 3rd". */
const DAY_QUALIFIER = createTrailingPattern([
  `(?:the|every|each) (?:first|second|third|fourth)|${ORDINAL}|in ${MONTH}|this time`,
  `(?:a|${COUNT}|next|last|this) (?:day|week|fortnight|month|year)s?`,
]);

/** Lines that end in a date's words without meaning that date. */
const IDIOMS = [
  /\b(?:black|good|casual|freaky|man|girl|tgi) friday$/i,
  /\b(?:cyber|blue|easter|whit|holiday|meatless) monday$/i,
  /\b(?:shrove|pancake|taco|super|patch|giving|ruby) tuesday$/i,
  /\b(?:ash wednesday|maundy thursday|(?:holy|easter) saturday|usa today)$/i,
  /\b(?:easter|palm|mothering|remembrance) sunday$/i,
  /\b(?:use|sell) by /i,
  /\b(?:early|late|mid) next week$/i,
  // The last number may be a year.
  new RegExp(`(?:^| )\\d\\d? ${MONTH} \\d\\d?$`, 'i'),
  // A duration to achieve, not a delay.
  /^(?:run|swim|cycle|row|learn|master|lose|read \d+) .*\bin [\w ]+$/i,
  // "On" may belong to the verb.
  /^(?:turn|switch) (?:(?!\b(?:on|off|up|down|in|over)\b).)*\bon (?!on |at |to)\w+$/i,
  // The date belongs to the subordinate clause.
  /\b(?:if|whether|why)\b/i,
];

const DATE_MENTION = new RegExp(
  '\\b(?!sun (?:cream|block|screen|lotion|hat))' +
    `(?:${WEEKDAY}|${FULL_WEEKDAY}s|weds|${DAY_AND_MONTH}|in ${MONTH}|the ${ORDINAL}|` +
    'today|tonight|tomorrow|tmrw?|tomm?orr?ow|yesterday|every|each|christmas|easter|' +
    '(?:day|week|weekday|weekend|fortnight|month|year)s?|\\d\\d?[/-]\\d\\d?|\\d+\\.\\d+\\.\\d+)\\b',
  'i',
);

const CAPITALISED_LAST_WORD = / [A-Z]\S*$/;
const PERSON_NAME = /\b(?:call|ring|phone|text|email|message|meet|visit|pay|with) \S+$/i;
const MEDIA_VERB = /^(?:re)?(?:watch|read|stream|play|listen)\b/i;

/** "USA Today", "Guardian Weekly" and "Watch Wednesday", but not "Call Sam Friday". */
function isProperName(prefix: string, phrase: string): boolean {
  if (/^in .* [A-Z][a-z]+$/.test(phrase)) {
    return true;
  }
  const continuesName = CAPITALISED_LAST_WORD.test(prefix) && !PERSON_NAME.test(prefix);
  const isCapitalisedWord = /^[A-Z][a-z]/.test(phrase) && !/\d/.test(phrase);
  return isCapitalisedWord && (continuesName || MEDIA_VERB.test(prefix));
}

/** "Notes on" is incomplete, and "Put the heating on" is not. */
function endsInPrepositionOn(prefix: string): boolean {
  return / on$/i.test(prefix) && !/\b(?:turn|switch|put|try|log|sign)\b/i.test(prefix);
}

/** Whether a date, time or rule `phrase` continues the sentence that `prefix` starts. */
export function isPartOfTitle(prefix: string, phrase: string): boolean {
  return (
    INCOMPLETE_ENDING.test(prefix) ||
    // Case-sensitive, unlike "vitamin A".
    prefix.endsWith(' a') ||
    endsInPrepositionOn(prefix) ||
    isProperName(prefix, phrase) ||
    IDIOMS.some(idiom => idiom.test(`${prefix} ${phrase}`))
  );
}

export function qualifiesDay(prefix: string): boolean {
  return DAY_QUALIFIER.test(prefix);
}

/** In "Look at gym", the place is the object of the verb. */
export function takesObjectAfterAt(prefix: string): boolean {
  return /\b(?:look|looking|aim|point|good|better)$/i.test(prefix);
}

/** "Sun", "sat", "wed" and "SAT" are ordinary words unless a time follows them. */
export function isOrdinaryWord(phrase: string): boolean {
  return /^(?:sun|sat|wed|mon)$/i.test(phrase) || /[a-z] (?:SAT|sun)$/.test(phrase);
}

/** Whether `title` may name a day, which a trailing time or rule would then contradict. */
export function mentionsDate(title: string): boolean {
  return DATE_MENTION.test(title);
}
