import en from '../locales/en.js';
import es from '../locales/es.js';
import fr from '../locales/fr.js';
import { createTranslator } from './translator.js';

const TRANSLATORS = Object.fromEntries(
  Object.entries({ en, es, fr }).map(([locale, phrases]) => [
    locale,
    createTranslator(locale, phrases, { inUtc: true }),
  ]),
);

/** The wording of refusals, alerts and mail, for those who do not know the reader's time zone. */
export const wordingIn = (locale) => TRANSLATORS[locale ?? 'en'];
