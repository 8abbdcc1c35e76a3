import countries from 'i18n-iso-countries/index.js';
import { code, failsAs } from './fields.js';

const ALPHA_2 = new Set(Object.keys(countries.getAlpha2Codes()));

export const country = code.refine((value) => ALPHA_2.has(value), failsAs('notCountry'));
