import { I18n } from 'i18n-js';
import { createFormats } from './formats.js';

/**
 * `t(key, params)` in one language. A param is text, a number, a list, or one of `{ qty, unit }`,
 * `{ amount, currency }`, `{ ratio }`, `{ date }`, `{ instant }` and `{ term }`, so that a stored alert or a
 * refusal can be put into its reader's language later.
 */
export function createTranslator(locale, phrases, formatOptions) {
  const format = createFormats(locale, formatOptions);
  const i18n = new I18n({ [locale]: phrases }, { locale, missingBehavior: 'error' });
  const t = (key, params = {}) => i18n.t(key, { count: params.count, params });

  function spell(value) {
    if (typeof value === 'string') return value;
    if (typeof value !== 'object' || value === null) return format.number(value);
    if (Array.isArray(value)) return value.map(spell).join(', ');
    if ('qty' in value) return format.quantity(value.qty, value.unit);
    if ('amount' in value) return format.money(value.amount, value.currency);
    if ('ratio' in value) return format.percent(value.ratio);
    if ('date' in value) return format.date(value.date);
    if ('instant' in value) return format.shortInstant(value.instant);
    return t(value.term);
  }

  // One pass, so that a placeholder inside someone's own text stays text.
  i18n.interpolate = (_i18n, phrase, { params }) =>
    phrase.replace(/%\{(\w+)\}/g, (_, name) => spell(params[name]));
  i18n.pluralization.register('fr', (_i18n, count) => [count < 2 ? 'one' : 'other']);

  return { locale, t, format, has: (key) => typeof i18n.get(key) === 'string' };
}
