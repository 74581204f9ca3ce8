import * as v from 'valibot';
import { Refusal } from './Refusal';

/** For a form: the clean `fields`, or null with the first of each field's `problems`. */
export function checkFields(schema, input) {
  const { success, output, issues = [] } = v.safeParse(schema, input);
  const problems = {};
  for (const { path, message } of issues) problems[path[0].key] ??= message;
  return { fields: success ? output : null, problems };
}

/** For an action: the clean value, or a refusal. */
export function requireValid(schema, input) {
  const { success, output, issues } = v.safeParse(schema, input, { abortEarly: true });
  if (!success) throw new Refusal('invalid', { field: v.getDotPath(issues[0]) });
  return output;
}
