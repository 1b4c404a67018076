import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useErrorText} from '../../translation/useErrorText';
import {useServices} from '../ServicesContext';
import {Button} from '../ui/Button';
import {InlineError} from '../ui/InlineError';
import {showBanner} from '../ui/showBanner';
import {Text} from '../ui/Text';
import {CODE_LENGTH, CodeInput} from './CodeInput';

type Props = {email: string; onChangeEmail: () => void};

export function CodeForm({email, onChangeEmail}: Props) {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  const {session} = useServices();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const showError = (cause: Error) => setError(getErrorText(cause));
  const signIn = useMutation({
    mutationFn: (digits: string) => session.signIn(email, digits),
    onError: showError,
  });
  const resend = useMutation({
    mutationFn: () => session.requestCode(email),
    onError: showError,
    onSuccess() {
      changeCode('');
      showBanner({tone: 'ok', message: t('auth.codeResent')});
    },
  });

  function submitCode(digits: string) {
    if (digits.length < CODE_LENGTH) {
      setError(t('auth.codeIncomplete'));
    } else if (!signIn.isPending) {
      signIn.mutate(digits);
    }
  }

  function changeCode(digits: string) {
    setCode(digits);
    setError(undefined);
    if (digits.length === CODE_LENGTH && digits !== code) {
      submitCode(digits);
    }
  }

  return (
    <>
      <View>
        <Text role="heading" variant="title">
          {t('auth.codeTitle')}
        </Text>
        <Text color="secondary">{t('auth.codeSent', {email})}</Text>
      </View>
      <CodeInput
        code={code}
        isInvalid={error !== undefined}
        onChange={changeCode}
      />
      {error !== undefined && <InlineError message={error} />}
      <Button
        label={t('auth.signIn')}
        isBusy={signIn.isPending}
        onPress={() => submitCode(code)}
      />
      <View style={styles.links}>
        <Button
          isCompact
          variant="link"
          label={t('auth.changeEmail')}
          onPress={onChangeEmail}
        />
        <Button
          isCompact
          variant="link"
          label={t('auth.resendCode')}
          isBusy={resend.isPending}
          onPress={() => resend.mutate()}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 16,
    marginTop: -6,
  },
});
