import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';

/** Follows `value` only while the screen is focused, so that a covered screen derives nothing from it. */
export function useFocusedValue<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [heldValue, setHeldValue] = useState(value);
  if (isFocused && heldValue !== value) {
    setHeldValue(value);
  }
  return isFocused ? value : heldValue;
}
