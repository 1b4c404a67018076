import {getLocales, getTimeZone} from 'react-native-localize';

import type {LocaleProvider} from '../device/locale';

export const localeProvider: LocaleProvider = {
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  getTimeZone,
};
