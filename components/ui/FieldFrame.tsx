import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {createStyles} from '../../stylesheets/theme';
import {RADIUS} from '../../stylesheets/tokens';
import {Icon} from './Icon';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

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

export function InlineError({message}: {message: string}) {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={styles.error}>
      <Icon icon={CircleAlert} color="failed" size={18} />
      <Text variant="label" color="failed" style={styles.errorText}>
        {message}
      </Text>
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
  error: {flexDirection: 'row', gap: 6},
  errorText: {flex: 1},
}));
