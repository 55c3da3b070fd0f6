import * as v from "valibot";

/** JSON cannot store an infinite number. */
export const finiteNumberSchema = v.pipe(v.number(), v.finite());
export const integerSchema = v.pipe(v.number(), v.safeInteger());
export const nonNegativeIntegerSchema = v.pipe(integerSchema, v.minValue(0));
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
