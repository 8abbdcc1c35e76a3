/** One reason why something cannot be done. Its wording is `refusal.<code>`, filled in from `params`. */
export const problem = (code, field = null, params = {}) => ({ code, field, params });

export class Refusal extends Error {
  constructor(status, problems) {
    super(problems.map(({ code }) => code).join(', '));
    this.status = status;
    this.problems = problems;
  }
}

export const refusal = (status, code, field, params) => new Refusal(status, [problem(code, field, params)]);

/** Refuses with every problem in the list. Falsy entries are conditions that were met. */
export function refuseIfAny(candidates) {
  const problems = candidates.filter(Boolean);
  if (problems.length > 0) throw new Refusal(422, problems);
}

export function found(record) {
  if (!record) throw refusal(404, 'notFound');
  return record;
}

/** For a record that a field of the request points to. */
export function linked(record, field) {
  if (!record) throw refusal(422, 'unknownRecord', field);
  return record;
}

/** The API's `{ code, message, details }`. The message names the field where the wording alone would not. */
export function describeRefusal({ problems }, { t, has }) {
  const details = problems.map(({ code, field, params }) => ({
    code,
    field,
    message: describeProblem({ code, params }, { t, has }),
  }));
  const sentences = details.map(({ code, field, message }) => {
    if (!field || !has(`invalid.${code}`)) return message;
    const label = `field.${field.split('.').at(-1)}`;
    return t('fieldMessage', { field: code !== 'unknownField' && has(label) ? t(label) : field, message });
  });
  return { code: details[0].code, message: [...new Set(sentences)].join('. '), details };
}

export const describeProblem = ({ code, params }, { t, has }) =>
  t(has(`invalid.${code}`) ? `invalid.${code}` : `refusal.${code}`, params);
