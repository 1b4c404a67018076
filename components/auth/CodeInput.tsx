import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';

import {createStyles} from '../../stylesheets/theme';
import {RADIUS} from '../../stylesheets/tokens';
import {Text} from '../ui/Text';

export const CODE_LENGTH = 6;

type Props = {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
};

/** Six cells over one transparent input, so that paste and autofill work. */
export function CodeInput({code, isInvalid, onChange}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({length: CODE_LENGTH}, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              index === code.length && styles.current,
              isInvalid && styles.invalid,
            ]}
          >
            <Text variant="title" maxFontSizeMultiplier={1.4}>
              {code.charAt(index)}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('auth.codeLabel')}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={text => onChange(extractCode(text, code))}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

/** Input after a complete code, typed or pasted, starts the next attempt. */
function extractCode(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const isAppended =
    digits.length > CODE_LENGTH && digits.startsWith(previousCode);
  return digits
    .slice(isAppended ? previousCode.length : 0)
    .slice(0, CODE_LENGTH);
}

const useStyles = createStyles(({colors}) => ({
  cells: {flexDirection: 'row', gap: 8},
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS,
  },
  current: {borderWidth: 2, borderColor: colors.accent},
  invalid: {borderColor: colors.failed},
  // iOS ignores touches on a view whose opacity is below 0.01.
  input: {opacity: 0.02, color: colors.background},
}));
