import type {LucideIcon} from 'lucide-react-native';
import {useState, type ReactNode, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';

import {createStyles, useTheme} from '../../stylesheets/theme';
import {TYPOGRAPHY} from '../../stylesheets/tokens';
import {FieldFrame} from './FieldFrame';
import {Icon} from './Icon';

export type TextFieldProps = TextInputProps & {
  ref?: Ref<TextInput>;
  label: string;
  /** Leaves the label to screen readers, as in a search field. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  icon?: LucideIcon;
  /** A control at the end of the field. */
  accessory?: ReactNode;
};

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  icon,
  accessory,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame
      label={isLabelHidden ? undefined : label}
      hint={hint}
      error={error}
      isFocused={isFocused}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon icon={icon} color="secondary" size={20} />
        </View>
      )}
      <TextInput
        {...inputProps}
        aria-label={label}
        placeholderTextColor={colors.secondary}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
      />
      {accessory}
    </FieldFrame>
  );
}

const useStyles = createStyles(({colors}) => ({
  icon: {marginLeft: 14, marginRight: -4},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: 12,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {minHeight: 104, textAlignVertical: 'top'},
}));
