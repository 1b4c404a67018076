import {Text as NativeText, type TextProps} from 'react-native';

import {useTheme} from '../../stylesheets/theme';
import {
  MAX_FONT_SCALES,
  TYPOGRAPHY,
  type ColorName,
} from '../../stylesheets/tokens';

type Props = TextProps & {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  align?: 'center' | 'right';
};

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: Props) {
  const {colors} = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
      style={[
        TYPOGRAPHY[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
    />
  );
}
