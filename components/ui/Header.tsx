import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {useLayout} from '../../stylesheets/layout';
import {createStyles} from '../../stylesheets/theme';
import {MAX_BAR_FONT_SCALE, TOUCH_TARGET} from '../../stylesheets/tokens';
import {IconButton} from './IconButton';
import {Text} from './Text';

type Props = {
  title: string | ReactNode;
  subtitle?: string;
  /** `start` leaves room for several actions. */
  titleAlign?: 'center' | 'start';
  /** Defaults to a back button. */
  left?: ReactNode;
  right?: ReactNode;
  /** Drawn on the bar below the title. */
  children?: ReactNode;
};

export function Header({
  title,
  subtitle,
  titleAlign = 'center',
  left = <BackButton />,
  right,
  children,
}: Props) {
  const styles = useStyles();
  const {isNarrow} = useLayout();
  // Beside several actions, a narrow screen gives a free second line to the title.
  const isTitleWrapped =
    isNarrow && titleAlign === 'start' && subtitle === undefined;
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.bar}>
      <View style={styles.row}>
        <View style={styles.actions}>{left}</View>
        <View
          style={[styles.titles, titleAlign === 'center' && styles.centered]}
        >
          {typeof title === 'string' ? (
            <Text
              role="heading"
              variant={isTitleWrapped ? 'label' : 'heading'}
              color="onSolid"
              numberOfLines={isTitleWrapped ? 2 : 1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {title}
            </Text>
          ) : (
            title
          )}
          {subtitle !== undefined && (
            <Text
              variant="caption"
              color="onSolidMuted"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {subtitle}
            </Text>
          )}
        </View>
        <View style={styles.actions}>{right}</View>
      </View>
      {children}
    </SafeAreaView>
  );
}

function BackButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      variant="bar"
      icon={ChevronLeft}
      label={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}

/** Replaces the back button on forms and other self-contained tasks. */
export function CloseButton({onPress}: {onPress?: () => void}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      variant="bar"
      icon={X}
      label={t('common.close')}
      onPress={onPress ?? (() => navigation.goBack())}
    />
  );
}

const useStyles = createStyles(({colors}) => ({
  bar: {backgroundColor: colors.bar},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: 4,
  },
  actions: {flexDirection: 'row', minWidth: TOUCH_TARGET},
  titles: {flex: 1},
  centered: {alignItems: 'center'},
}));
