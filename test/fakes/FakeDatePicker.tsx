import {Pressable, TextInput, View} from 'react-native';

import type {DatePickerProps} from '../../services/device/datePicker';

/** Changing the text of "Date picker" to a `yyyy-MM-dd` date picks it. */
export function FakeDatePicker({value, onPick, onCancel}: DatePickerProps) {
  return (
    <View>
      <TextInput aria-label="Date picker" value={value} onChangeText={onPick} />
      <Pressable
        role="button"
        aria-label="Cancel date picker"
        onPress={onCancel}
      />
    </View>
  );
}
