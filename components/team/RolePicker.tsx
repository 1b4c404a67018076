import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Role} from '../../models/api';
import {ChoiceCard} from '../ui/ChoiceCard';
import {ROLE_ICONS} from './roleIcons';

type Props<Option extends Role> = {
  roles: readonly Option[];
  value: Option;
  onChange: (role: Option) => void;
};

export function RolePicker<Option extends Role>({
  roles,
  value,
  onChange,
}: Props<Option>) {
  const {t} = useTranslation();
  const getTexts = (role: Role) => ({
    title: t(`common.roles.${role}`),
    description: t(`team.roleDescriptions.${role}`),
  });
  return (
    <View role="radiogroup" aria-label={t('team.role')} style={styles.options}>
      {roles.map(role => (
        <ChoiceCard
          key={role}
          {...getTexts(role)}
          icon={ROLE_ICONS[role]}
          isSelected={role === value}
          onPress={() => onChange(role)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({options: {gap: 8}});
