import { LOCALES } from '@outturn/domain/vocabulary';
import { getLocales } from 'expo-localization';

export const deviceLocale = () =>
  getLocales().find(({ languageCode }) => LOCALES.includes(languageCode))?.languageCode ?? 'en';

/** The marks that this device's keyboard and region use in numbers, whatever the app's language. */
export function deviceSeparators() {
  const [{ decimalSeparator, digitGroupingSeparator }] = getLocales();
  const decimal = decimalSeparator === ',' ? ',' : '.';
  return {
    decimal,
    group: digitGroupingSeparator === (decimal === ',' ? '.' : ',') ? digitGroupingSeparator : ' ',
  };
}
