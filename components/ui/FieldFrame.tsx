import type {ReactNode} from 'react';
import {View} from 'react-native';

import {createStyles} from '../../stylesheets/theme';
import {RADIUS} from '../../stylesheets/tokens';
import {InlineError} from './InlineError';
import {Text} from './Text';

type Props = {
  label?: string;
  hint?: string;
  error?: string;
  isFocused?: boolean;
  children: ReactNode;
};

/** The label, border and message around an input. */
export function FieldFrame({
  label,
  hint,
  error,
  isFocused = false,
  children,
}: Props) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      {label !== undefined && (
        <Text variant="label" color="accent">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      >
        {children}
      </View>
      {error !== undefined && <InlineError message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="detail" color="secondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  field: {gap: 6},
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS,
    backgroundColor: colors.background,
  },
  focused: {
    borderColor: colors.accent,
    boxShadow: `0 0 0 1px ${colors.accent}`,
  },
  invalid: {
    borderColor: colors.failed,
    boxShadow: `0 0 0 1px ${colors.failed}`,
  },
}));
