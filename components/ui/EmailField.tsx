import {useTranslation} from 'react-i18next';

import {TextField, type TextFieldProps} from './TextField';

export function EmailField(props: Omit<TextFieldProps, 'label'>) {
  const {t} = useTranslation();
  return (
    <TextField
      label={t('common.email')}
      placeholder={t('common.emailPlaceholder')}
      inputMode="email"
      enterKeyHint="send"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
