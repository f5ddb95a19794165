import * as v from 'valibot';

/** JSON writes an infinite number as `null`, which would make its record unreadable. */
export const finiteNumberSchema = v.pipe(v.number(), v.finite());
export const integerSchema = v.pipe(v.number(), v.safeInteger());
export const countSchema = v.pipe(integerSchema, v.minValue(0));
export const positiveIntegerSchema = v.pipe(integerSchema, v.minValue(1));

export const nonEmptyTextSchema = v.pipe(v.string(), v.nonEmpty());
export const nonBlankTextSchema = v.pipe(v.string(), v.regex(/\S/));
export const trimmedTextSchema = v.pipe(v.string(), v.trim());
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
