import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {parseEmail} from '../../models/email';
import {useErrorText} from '../../translation/useErrorText';
import {useServices, useSession} from '../ServicesContext';
import {Button} from '../ui/Button';
import {EmailField} from '../ui/EmailField';
import {Text} from '../ui/Text';

type Props = {
  initialEmail: string;
  hasPendingInvite: boolean;
  onCodeSent: (email: string) => void;
};

export function EmailForm({initialEmail, hasPendingInvite, onCodeSent}: Props) {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  const {session} = useServices();
  const state = useSession();
  const isExpired = state.status === 'signedOut' && state.isExpired;
  const introKey = hasPendingInvite ? 'auth.inviteIntro' : 'auth.intro';
  const [text, setText] = useState(initialEmail);
  const [error, setError] = useState<string>();
  const request = useMutation({
    mutationFn: (email: string) => session.requestCode(email),
    onSuccess: (_, email) => onCodeSent(email),
    onError: cause => setError(getErrorText(cause)),
  });

  function changeText(nextText: string) {
    setText(nextText);
    setError(undefined);
  }

  function submitEmail() {
    const email = parseEmail(text);
    setError(email === null ? t('common.invalidEmail') : undefined);
    if (email !== null && !request.isPending) {
      request.mutate(email);
    }
  }

  return (
    <>
      <View>
        <Text role="heading" variant="title">
          {t('auth.title')}
        </Text>
        <Text color="secondary">
          {t(isExpired ? 'sync.sessionExpired' : introKey)}
        </Text>
      </View>
      <EmailField
        autoComplete="email"
        value={text}
        error={error}
        onChangeText={changeText}
        onSubmitEditing={submitEmail}
      />
      <Button
        label={t('auth.sendCode')}
        isBusy={request.isPending}
        onPress={submitEmail}
      />
    </>
  );
}
