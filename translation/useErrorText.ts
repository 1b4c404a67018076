import {useTranslation} from 'react-i18next';

import {ApiError} from '../services/api/ApiError';
import {errors} from './resources/en';

function hasErrorText(code: string): code is keyof typeof errors {
  return code in errors;
}

/** Returns a function that explains a failed request in the user's words. */
export function useErrorText(): (error: unknown) => string {
  const {t} = useTranslation();
  return error => {
    if (!(error instanceof ApiError)) {
      return t('errors.unknown');
    }
    if ('email' in error.fields) {
      return t('common.invalidEmail');
    }
    return t(`errors.${hasErrorText(error.code) ? error.code : 'unknown'}`);
  };
}
