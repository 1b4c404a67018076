import type {LocaleProvider} from '../../services/device/locale';

export function createFakeLocale(
  languageTags = ['en-GB'],
  timeZone = 'Europe/Berlin',
): LocaleProvider {
  return {getLanguageTags: () => languageTags, getTimeZone: () => timeZone};
}
