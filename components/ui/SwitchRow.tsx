import {Pressable, StyleSheet, Switch, View} from 'react-native';

import {useTheme} from '../../stylesheets/theme';
import {LARGE_TOUCH_TARGET} from '../../stylesheets/tokens';
import {Text} from './Text';

type Props = {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

export function SwitchRow({label, description, value, onChange}: Props) {
  const {colors} = useTheme();
  return (
    <View style={styles.row}>
      {/* A glove finds the label more easily. Screen readers use the switch. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.texts}
      >
        <Text variant="strong">{label}</Text>
        {description !== undefined && (
          <Text variant="detail" color="secondary">
            {description}
          </Text>
        )}
      </Pressable>
      <Switch
        // Switch passes its props straight to a native view, which knows no aria-label.
        accessibilityLabel={label}
        hitSlop={12}
        value={value}
        onValueChange={onChange}
        trackColor={{false: colors.inputBorder, true: colors.primary}}
        thumbColor={colors.onSolid}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    minHeight: LARGE_TOUCH_TARGET,
  },
  texts: {flex: 1, gap: 2},
});
