import type {LucideIcon} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {LARGE_TOUCH_TARGET, PAGE_MARGIN} from '../../stylesheets/tokens';
import {Button} from './Button';
import {Icon} from './Icon';
import {Overlay} from './Overlay';
import {Text} from './Text';
import {Touchable} from './Touchable';

export type MenuItem = {
  icon: LucideIcon;
  label: string;
  isDestructive?: boolean;
  onPress: () => void;
};

type Props = {title: string; items: MenuItem[]; onClose: () => void};

/** A sheet of actions within reach of the thumb. It closes before it runs one. */
export function Menu({title, items, onClose}: Props) {
  const {t} = useTranslation();
  return (
    <Overlay label={title} position="bottom" onDismiss={onClose}>
      <View style={styles.content}>
        <Text
          role="heading"
          variant="label"
          color="accent"
          style={styles.title}
        >
          {title}
        </Text>
        {items.map(item => (
          <Touchable
            key={item.label}
            style={styles.item}
            onPress={() => {
              onClose();
              item.onPress();
            }}
          >
            <Icon
              icon={item.icon}
              color={item.isDestructive ? 'failed' : 'accent'}
            />
            <Text
              variant="strong"
              color={item.isDestructive ? 'failed' : 'text'}
              style={styles.label}
            >
              {item.label}
            </Text>
          </Touchable>
        ))}
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={onClose}
          style={styles.cancel}
        />
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: {padding: PAGE_MARGIN},
  title: {padding: 4},
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: LARGE_TOUCH_TARGET,
    paddingHorizontal: 4,
    paddingVertical: 8,
  },
  label: {flex: 1},
  cancel: {marginTop: 8},
});
