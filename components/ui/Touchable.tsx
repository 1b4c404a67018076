import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

type Props = Omit<PressableProps, 'style'> & {style?: StyleProp<ViewStyle>};

/** A button without a look of its own, which dims while it is pressed. */
export function Touchable({style, ...props}: Props) {
  return (
    <Pressable
      role="button"
      {...props}
      style={({pressed}) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({pressed: {opacity: 0.6}});
