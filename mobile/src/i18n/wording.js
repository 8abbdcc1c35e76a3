import sharedEn from '@outturn/domain/locales/en';
import sharedEs from '@outturn/domain/locales/es';
import sharedFr from '@outturn/domain/locales/fr';
import { describeProblem } from '@outturn/domain/refusal';
import { createTranslator } from '@outturn/domain/wording/translator';
import { createContext, useContext, useEffect, useMemo } from 'react';
import { usePlatform } from '../runtime';
import { deviceLocale } from './device';
import en from './locales/en';
import es from './locales/es';
import fr from './locales/fr';

export const PHRASES = { en: { ...sharedEn, ...en }, es: { ...sharedEs, ...es }, fr: { ...sharedFr, ...fr } };

const WordingContext = createContext(null);

function createWording(locale) {
  const wording = createTranslator(locale, PHRASES[locale]);
  const { t } = wording;
  return {
    ...wording,
    problemText: (problem) => describeProblem(problem, wording),
    errorText: (error) =>
      error.details?.length
        ? error.message
        : t(`failure.${['offline', 'slow'].includes(error.code) ? error.code : 'failed'}`),
    /** `{ value, label }` for each value, worded under `group`. */
    optionsOf: (group, values) => values.map((value) => ({ value, label: t(`${group}.${value}`) })),
  };
}

export function WordingProvider({ locale = deviceLocale(), children }) {
  const { announceLanguage } = usePlatform();
  const wording = useMemo(() => createWording(locale), [locale]);
  useEffect(() => void announceLanguage?.(locale), [announceLanguage, locale]);
  return <WordingContext value={wording}>{children}</WordingContext>;
}

export const useWording = () => useContext(WordingContext);
