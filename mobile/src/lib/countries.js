import countries from 'i18n-iso-countries/index';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import fr from 'i18n-iso-countries/langs/fr.json';

[en, es, fr].forEach((names) => countries.registerLocale(names));

export const countryName = (code, locale) => countries.getName(code, locale) ?? code;

export const countryOptions = (locale) =>
  Object.entries(countries.getNames(locale))
    .map(([value, label]) => ({ value, label, detail: value }))
    .sort((a, b) => a.label.localeCompare(b.label));
