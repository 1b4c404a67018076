import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ProfileFields} from '../profile/ProfileFields';
import {useProfileForm} from '../profile/useProfileForm';
import {useCurrentUser, useServices} from '../ServicesContext';
import {Button} from '../ui/Button';
import {Header} from '../ui/Header';
import {Wordmark} from '../ui/Logo';
import {Screen, ScrollContent} from '../ui/Screen';
import {Text} from '../ui/Text';

export function ProfileSetupScreen() {
  const {t} = useTranslation();
  const {session} = useServices();
  const {email} = useCurrentUser();
  const form = useProfileForm();
  return (
    <Screen
      header={<Header title={<Wordmark />} left={null} />}
      footer={
        <Button
          label={t('auth.continue')}
          isBusy={form.isSaving}
          onPress={form.submitProfile}
        />
      }
    >
      <ScrollContent>
        <View>
          <Text role="heading" variant="title">
            {t('auth.welcomeTitle')}
          </Text>
          <Text color="secondary">{t('auth.welcomeMessage', {email})}</Text>
        </View>
        <ProfileFields form={form} />
        <Button
          isCompact
          variant="link"
          label={t('auth.useAnotherEmail')}
          onPress={() => session.signOut()}
        />
      </ScrollContent>
    </Screen>
  );
}
