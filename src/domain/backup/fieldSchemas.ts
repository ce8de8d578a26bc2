// zod/v3 adds a fifth of the bytecode that zod 4 does.
import { z } from 'zod/v3';
import { formatNumber } from '../numberFormat';
import { countCharacters } from '../text';
import type { TextRule } from '../textLimits';

// Each message completes a sentence that starts with the field: "the radius must be …".

const REQUIRED_MESSAGE = 'must be filled in';

const MAX_INSTANT_MS = Date.UTC(9999, 0, 1);
const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
const LOCAL_DATE_TIME_PATTERN = /^\d{4}-\d\d-\d\d[ T]\d\d:\d\d$/;

const TYPE_NAMES: Partial<Record<z.ZodParsedType, string>> = {
  string: 'text',
  number: 'a number',
  integer: 'a whole number',
  boolean: 'true or false',
  array: 'a list',
  object: 'a group of fields',
};

/** Returns the message for the issues that zod raises by itself. */
export const errorMap: z.ZodErrorMap = (issue, { data }) => {
  if (data === undefined) {
    return { message: 'is missing' };
  }
  if (data === null) {
    return { message: REQUIRED_MESSAGE };
  }
  switch (issue.code) {
    case 'invalid_type':
      return { message: `must be ${TYPE_NAMES[issue.expected] ?? 'text'}` };
    case 'invalid_enum_value':
      return { message: `must be one of ${issue.options.join(', ')}` };
    default:
      return { message: 'must be valid' };
  }
};

export function createRangeSchema(minimum: number, maximum: number): z.ZodNumber {
  const message = `must be between ${formatNumber(minimum)} and ${formatNumber(maximum)}`;
  return z.number().min(minimum, message).max(maximum, message);
}

export function createTextSchema(
  { maxLength, isRequired }: TextRule,
  sanitize: (text: string) => string,
): z.ZodType<string> {
  return z
    .string()
    .transform(sanitize)
    .refine(text => text !== '' || !isRequired, REQUIRED_MESSAGE)
    .refine(
      text => countCharacters(text) <= maxLength,
      `must have at most ${formatNumber(maxLength)} characters`,
    );
}

/** The store uses ids as object keys, and iOS truncates a string at U+0000. */
export const idSchema = z
  .string()
  .min(1, REQUIRED_MESSAGE)
  .refine(id => !(id in Object.prototype) && !id.includes('\0'), 'must be one that Waylist made');

export const instantSchema = z
  .number()
  .int()
  .min(0, 'must be in 1970 or later')
  .max(MAX_INSTANT_MS, 'must be before the year 9999');

export const dateSchema = z.string().date('must be a real date, written like 2027-01-31');

/** Later dates are calculated from it, and their years must keep four digits. */
export const startDateSchema = dateSchema.refine(
  date => date >= '1900' && date < '3000',
  'must be between the years 1900 and 2999',
);

export const timeSchema = z.string().regex(TIME_PATTERN, 'must be a time from 00:00 to 23:59');

export const localDateTimeSchema = z
  .string()
  .regex(LOCAL_DATE_TIME_PATTERN, 'must be written like 2027-01-31 18:00')
  .transform(dateTime => dateTime.replace('T', ' '));

export const weekdaysSchema = z
  .array(createRangeSchema(0, 6).int())
  .refine(weekdays => new Set(weekdays).size === weekdays.length, 'must name each day only once');
