import * as v from 'valibot';

/** The error code of each checked field, or a falsy value where the field is valid. */
export type FieldErrors<Values, Code extends string> = Partial<Record<keyof Values, Code | false | null>>;

/** Returns a step for a form's schema that reports each result of `findErrors` as the message of its field. */
export function createFieldCheck<Values extends Record<string, unknown>>(
  findErrors: (values: Values) => FieldErrors<Values, string>,
): v.RawCheckAction<Values> {
  return v.rawCheck(({ dataset, addIssue }) => {
    if (!dataset.typed) return;
    const input = dataset.value;
    for (const [key, message] of Object.entries(findErrors(input))) {
      if (message) addIssue({ message, path: [{ type: 'object', origin: 'value', input, key, value: input[key] }] });
    }
  });
}
