import DateTimePicker from '@react-native-community/datetimepicker';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Modal, Pressable, StyleSheet, View} from 'react-native';

import {createStyles, useTheme} from '../../stylesheets/theme';
import {RADIUS, TOUCH_TARGET} from '../../stylesheets/tokens';
import type {DatePickerProps} from '../device/datePicker';

/** iOS offers the calendar only as a view. Android has DatePicker.android.tsx. */
export function DatePicker({value, onPick, onCancel}: DatePickerProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const [date, setDate] = useState(() => parseISO(value));

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.scrim}>
        <Pressable
          accessible={false}
          style={StyleSheet.absoluteFill}
          onPress={onCancel}
        />
        <View style={styles.card} onAccessibilityEscape={onCancel}>
          <DateTimePicker
            mode="date"
            display="inline"
            value={date}
            accentColor={colors.accent}
            onValueChange={(_event, pickedDate) => setDate(pickedDate)}
          />
          <View style={styles.actions}>
            <Button
              title={t('common.cancel')}
              color={colors.secondary}
              onPress={onCancel}
            />
            <Button
              title={t('common.save')}
              color={colors.accent}
              onPress={() => onPick(formatISO(date, {representation: 'date'}))}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStyles(({colors}) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  card: {
    paddingVertical: 8,
    borderRadius: RADIUS,
    backgroundColor: colors.raised,
  },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 8,
  },
}));
