import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  CHECKLIST_ITEMS,
  isChecklistDone,
  toggleChecklistItem,
  type ChecklistItem,
} from '../../../models/draft';
import {useLayout} from '../../../stylesheets/layout';
import {createStyles} from '../../../stylesheets/theme';
import {RADIUS, SOLID_COLORS} from '../../../stylesheets/tokens';
import {useServices, useUserServices} from '../../ServicesContext';
import {Button} from '../../ui/Button';
import {Icon} from '../../ui/Icon';
import {Screen, ScrollContent} from '../../ui/Screen';
import {Text} from '../../ui/Text';
import {Touchable} from '../../ui/Touchable';
import {LowStorageNotice} from '../LowStorageNotice';
import {LocationNotice} from '../position/LocationNotice';
import type {StepProps} from '../stepProps';
import {StepTitle} from '../StepTitle';

export function PrepareStep({draft}: StepProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {haptics} = useServices().device;
  const draftService = useUserServices().draft;

  function toggleItem(item: ChecklistItem) {
    haptics.triggerHaptic('selection');
    void draftService.update(current => toggleChecklistItem(current, item));
  }

  return (
    <Screen
      footer={
        <Button
          label={t('wizard.prepare.next')}
          isDisabled={!isChecklistDone(draft)}
          onPress={() => draftService.goToStep('barcode')}
        />
      }
    >
      <ScrollContent>
        <StepTitle
          title={t('wizard.prepare.title')}
          hint={t('wizard.prepare.hint')}
        />
        <View style={styles.list}>
          {CHECKLIST_ITEMS.map(item => (
            <ChecklistCard
              key={item}
              item={item}
              isChecked={draft.checkedItems.includes(item)}
              onPress={() => toggleItem(item)}
            />
          ))}
        </View>
        <LowStorageNotice />
        <LocationNotice draft={draft} />
      </ScrollContent>
    </Screen>
  );
}

type CardProps = {item: ChecklistItem; isChecked: boolean; onPress: () => void};

function ChecklistCard({item, isChecked, onPress}: CardProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isShort} = useLayout();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={onPress}
      style={[
        styles.card,
        isShort && styles.shortCard,
        isChecked && styles.checkedCard,
      ]}
    >
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && (
          <Icon icon={Check} color="onSolid" size={28} strokeWidth={3} />
        )}
      </View>
      <View style={styles.texts}>
        <Text variant="heading">{t(`wizard.prepare.${item}`)}</Text>
        <Text variant="detail" color="secondary">
          {t(`wizard.prepare.${item}Hint`)}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => ({
  list: {gap: 12},
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 96,
    padding: 16,
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: RADIUS,
  },
  shortCard: {minHeight: 72, paddingVertical: 8},
  checkedCard: {borderColor: colors.ok, backgroundColor: colors.okBackground},
  box: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.secondary,
    borderRadius: 10,
  },
  checkedBox: {borderColor: SOLID_COLORS.ok, backgroundColor: SOLID_COLORS.ok},
  texts: {flex: 1, gap: 2},
}));
