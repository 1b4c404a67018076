import {useNavigation} from '@react-navigation/native';
import type {LucideIcon} from 'lucide-react-native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';

import {version} from '../../app.json';
import {createStyles} from '../../stylesheets/theme';
import {PAGE_MARGIN, type ColorName} from '../../stylesheets/tokens';
import {useCurrentUser, useServices} from '../ServicesContext';
import {Avatar} from '../ui/Avatar';
import {Button} from '../ui/Button';
import {Header} from '../ui/Header';
import {Icon} from '../ui/Icon';
import {ListRow} from '../ui/ListRow';
import {Screen, ScrollContent} from '../ui/Screen';
import {showBanner} from '../ui/showBanner';
import {Text} from '../ui/Text';
import {Tile} from '../ui/Tile';
import {useDiscardGuard} from '../ui/useDiscardGuard';
import {ProfileFields} from './ProfileFields';
import {SignOutButton} from './SignOutButton';
import {useProfileForm} from './useProfileForm';

export function ProfileScreen() {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const unit = useStore(useServices().unit.store, state => state.unit);
  const form = useProfileForm(() =>
    showBanner({tone: 'ok', message: t('profile.saved')}),
  );
  const discardDialog = useDiscardGuard(form.isDirty);

  return (
    <Screen
      header={<Header title={t('profile.title')} />}
      footer={
        form.isDirty && (
          <Button
            label={t('profile.save')}
            isBusy={form.isSaving}
            onPress={form.submitProfile}
          />
        )
      }
    >
      <ScrollContent>
        <View style={styles.identity}>
          <Avatar name={user.displayName} size={64} />
          <View style={styles.names}>
            <Text variant="subtitle">{user.displayName}</Text>
            <Text color="secondary">{user.email}</Text>
          </View>
        </View>
        <ProfileFields form={form} />
        <View style={styles.rows}>
          <ListRow
            hasChevron
            leading={<RowIcon icon={Bluetooth} color="accent" />}
            title={t('profile.weldingUnit')}
            subtitle={unit?.name ?? t('profile.noUnit')}
            onPress={() => navigation.navigate('Pairing')}
          />
          <ListRow
            hasChevron
            leading={<RowIcon icon={Trash} color="failed" />}
            title={t('deletion.request')}
            subtitle={t('deletion.requestHint')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </View>
        <SignOutButton />
        <Text variant="caption" color="secondary" align="center">
          {t('profile.version', {version})}
        </Text>
      </ScrollContent>
      {discardDialog}
    </Screen>
  );
}

function RowIcon({icon, color}: {icon: LucideIcon; color: ColorName}) {
  return (
    <Tile size={44}>
      <Icon icon={icon} color={color} />
    </Tile>
  );
}

const useStyles = createStyles(({colors}) => ({
  identity: {flexDirection: 'row', alignItems: 'center', gap: 16},
  names: {flex: 1},
  rows: {
    marginHorizontal: -PAGE_MARGIN,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
  },
}));
