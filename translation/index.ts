import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';

import * as de from './resources/de';
import * as en from './resources/en';
import * as es from './resources/es';
import * as fr from './resources/fr';
import * as it from './resources/it';
import * as nl from './resources/nl';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

/** The type makes a key that is missing in any language a compile error. */
export const resources: Record<string, {translation: typeof en}> = {
  de: {translation: de},
  en: {translation: en},
  es: {translation: es},
  fr: {translation: fr},
  it: {translation: it},
  nl: {translation: nl},
};

/** Returns the first supported tag, with its region, which decides date and number formats. */
export function selectLanguageTag(languageTags: string[]): string {
  return languageTags.find(tag => tag.replace(/-.*/, '') in resources) ?? 'en';
}

const numberFormats = new Map<string, Intl.NumberFormat>();

/** Replaces the formatter of i18next, which creates and keeps an `Intl.NumberFormat` for each distinct value. */
function formatNumber(value: number, language = 'en'): string {
  const format = numberFormats.get(language) ?? new Intl.NumberFormat(language);
  numberFormats.set(language, format);
  return format.format(value);
}

export function initTranslation(languageTags: string[]) {
  void i18next.use(initReactI18next).init({
    resources,
    lng: selectLanguageTag(languageTags),
    fallbackLng: 'en',
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: {escapeValue: false},
  });
  i18next.services.formatter?.add('number', formatNumber);
}
