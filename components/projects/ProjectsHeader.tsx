import {useNavigation} from '@react-navigation/native';
import CircleUser from 'lucide-react-native/icons/circle-user';
import {useTranslation} from 'react-i18next';

import {SyncButton} from '../sync/SyncButton';
import {Header} from '../ui/Header';
import {IconButton} from '../ui/IconButton';
import {Wordmark} from '../ui/Logo';

export function ProjectsHeader() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Header
      title={<Wordmark />}
      left={
        <IconButton
          variant="bar"
          icon={CircleUser}
          label={t('profile.title')}
          onPress={() => navigation.navigate('Profile')}
        />
      }
      right={<SyncButton />}
    />
  );
}
