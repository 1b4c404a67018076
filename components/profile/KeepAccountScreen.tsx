import {useMutation} from '@tanstack/react-query';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import {useTranslation} from 'react-i18next';

import {getErasureTimeMs} from '../../models/deletion';
import {useErrorText} from '../../translation/useErrorText';
import {useFormat} from '../../translation/useFormat';
import {useCurrentUser, useServices} from '../ServicesContext';
import {Button} from '../ui/Button';
import {EmptyState} from '../ui/EmptyState';
import {Header} from '../ui/Header';
import {InlineError} from '../ui/InlineError';
import {Wordmark} from '../ui/Logo';
import {Screen} from '../ui/Screen';
import {SignOutButton} from './SignOutButton';

/** Replaces the app for a user who signs in with an open deletion request. */
export function KeepAccountScreen({requestedAt}: {requestedAt: string}) {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  const {formatDate} = useFormat();
  const {api, session} = useServices();
  const {email} = useCurrentUser();
  const keep = useMutation({
    mutationFn: async () =>
      session.setUser(await api.deletion.cancelDeletion()),
  });
  return (
    <Screen
      header={<Header title={<Wordmark />} left={null} />}
      footer={
        <>
          {keep.error && <InlineError message={getErrorText(keep.error)} />}
          <Button
            label={t('deletion.keep')}
            isBusy={keep.isPending}
            onPress={() => keep.mutate()}
          />
          <SignOutButton />
        </>
      }
    >
      <EmptyState
        icon={CalendarClock}
        tone="warning"
        title={t('deletion.pendingTitle')}
        message={t('deletion.pendingMessage', {
          email,
          date: formatDate(getErasureTimeMs(requestedAt)),
        })}
      />
    </Screen>
  );
}
