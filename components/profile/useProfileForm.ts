import {zodResolver} from '@hookform/resolvers/zod';
import {useMutation} from '@tanstack/react-query';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import type {ProfileInput} from '../../models/api';
import {PROFILE_MAX_LENGTHS} from '../../models/textLimits';
import {useCurrentUser, useServices} from '../ServicesContext';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
} from '../ui/textSchemas';

export function useProfileForm(onSaved?: () => void) {
  const {t} = useTranslation();
  const {session} = useServices();
  const user = useCurrentUser();
  const form = useForm({
    values: {
      displayName: user.displayName ?? '',
      company: user.company ?? '',
      canCreateProjects: user.canCreateProjects,
    },
    resolver: zodResolver(
      z.object({
        displayName: createRequiredTextSchema(
          t,
          PROFILE_MAX_LENGTHS.displayName,
          t('auth.nameRequired'),
        ),
        company: createOptionalTextSchema(t, PROFILE_MAX_LENGTHS.company),
        canCreateProjects: z.boolean(),
      }),
    ),
  });
  const save = useMutation({
    mutationFn: (input: ProfileInput) => session.updateProfile(input),
    onSuccess: onSaved,
  });
  return {
    control: form.control,
    isDirty: form.formState.isDirty,
    isSaving: save.isPending,
    error: save.error,
    submitProfile: () => form.handleSubmit(input => save.mutate(input))(),
  };
}

export type ProfileForm = ReturnType<typeof useProfileForm>;
