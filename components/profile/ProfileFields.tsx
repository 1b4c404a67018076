import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useErrorText} from '../../translation/useErrorText';
import {FormTextField} from '../ui/FormTextField';
import {InlineError} from '../ui/InlineError';
import {SwitchRow} from '../ui/SwitchRow';
import type {ProfileForm} from './useProfileForm';

export function ProfileFields({form: {control, error}}: {form: ProfileForm}) {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('auth.name')}
        hint={t('auth.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="company"
        label={t('auth.company')}
        autoComplete="organization"
        autoCapitalize="words"
      />
      <Controller
        control={control}
        name="canCreateProjects"
        render={({field}) => (
          <SwitchRow
            label={t('auth.managesProjects')}
            description={t('auth.managesProjectsHint')}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {error && <InlineError message={getErrorText(error)} />}
    </>
  );
}
