import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';

import {toCalendarDate} from '../../models/calendar';
import {useFormat} from '../../translation/useFormat';
import {useServices} from '../ServicesContext';
import {FieldFrame} from './FieldFrame';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Text} from './Text';
import {Touchable} from './Touchable';

type Props = {
  label: string;
  /** `yyyy-MM-dd`. */
  value: string | null;
  onChange: (value: string) => void;
  /** Makes the date optional. */
  onClear?: () => void;
  error?: string;
};

export function DateField({label, value, onChange, onClear, error}: Props) {
  const {t} = useTranslation();
  const {formatCalendarDate} = useFormat();
  const {device, serverClock} = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const text =
    value === null ? t('common.chooseDate') : formatCalendarDate(value);

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function pickDate(date: string) {
    setIsPickerOpen(false);
    onChange(date);
  }

  return (
    <FieldFrame label={label} error={error} isFocused={isPickerOpen}>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={openPicker}
        style={styles.button}
      >
        <Icon icon={Calendar} color="secondary" size={20} />
        <Text color={value === null ? 'secondary' : 'text'} style={styles.text}>
          {text}
        </Text>
      </Touchable>
      {onClear && value !== null && (
        <IconButton icon={X} label={t('common.clearDate')} onPress={onClear} />
      )}
      {isPickerOpen && (
        <device.DatePicker
          value={
            value ??
            toCalendarDate(serverClock.getTimeMs(), device.locale.getTimeZone())
          }
          onPick={pickDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 50,
    paddingHorizontal: 14,
  },
  text: {flex: 1},
});
