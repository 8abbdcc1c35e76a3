import { problem, Refusal } from './refusal.js';

const MOST_PROBLEMS = 20;

/** The problem behind a zod issue. Custom checks carry theirs as `params`. */
export function problemOf(issue) {
  const field = issue.path?.join('.') || null;
  const at = (code, params) => problem(code, field, params);

  if (issue.code === 'custom') return at(issue.params.code, issue.params.params);
  if (issue.code === 'unrecognized_keys')
    return problem('unknownField', [field, issue.keys[0].slice(0, 60)].filter(Boolean).join('.'));
  if ([undefined, null, ''].includes(issue.input)) return at('required');
  if (issue.code === 'too_big')
    return at({ string: 'tooLong', array: 'tooMany' }[issue.origin] ?? 'tooHigh', { most: issue.maximum });
  if (issue.code === 'too_small' && issue.origin === 'number')
    return issue.inclusive ? at('tooLow', { least: issue.minimum }) : at('notPositive');
  if (issue.code === 'too_small') return at('required');
  if (issue.code === 'invalid_value') return at('notAChoice', { choices: issue.values.map(String) });
  return at(
    { email: 'notEmail', date: 'notDate', datetime: 'notInstant', number: 'notNumber' }[
      issue.format ?? issue.expected
    ] ?? 'notValid',
  );
}

/** The clean value, or a refusal that names each bad field. */
export function validated(schema, input) {
  const { data, error } = schema.safeParse(input, { reportInput: true });
  if (!error) return data;
  const problems = error.issues.slice(0, MOST_PROBLEMS).map(problemOf);
  const firstOfEachField = problems.filter(
    ({ field }, index) => problems.findIndex((other) => other.field === field) === index,
  );
  throw new Refusal(
    422,
    firstOfEachField.map((each) => (each.field ? each : problem('unreadableBody'))),
  );
}
