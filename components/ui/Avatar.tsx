import User from 'lucide-react-native/icons/user';
import {View} from 'react-native';

import {createStyles} from '../../stylesheets/theme';
import {Icon} from './Icon';
import {Text} from './Text';

export function Avatar({
  name,
  size = 48,
}: {
  name: string | null;
  size?: number;
}) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, {width: size, height: size}]}>
      {name === null ? (
        <Icon icon={User} color="accent" size={size / 2} />
      ) : (
        <Text
          variant={size > 56 ? 'title' : 'heading'}
          color="accent"
          allowFontScaling={false}
        >
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

const useStyles = createStyles(({colors}) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 999,
    backgroundColor: colors.surface,
  },
}));
