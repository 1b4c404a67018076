import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useLayout} from '../../stylesheets/layout';
import {createStyles} from '../../stylesheets/theme';
import {ModalLayer} from './OverlayHost';
import {useFocusedInputScroll} from './useFocusedInputScroll';

type Props = {
  /** Names the panel for screen readers. */
  label: string;
  position: 'center' | 'bottom';
  onDismiss: () => void;
  children: ReactNode;
  /** Stays in view while `children` scroll, unless large text would leave them no room. */
  footer?: ReactNode;
};

/** A modal panel over a dimmed screen. It is open for as long as it is mounted. */
export function Overlay({label, position, onDismiss, children, footer}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {hasLargeText} = useLayout();
  const insets = useSafeAreaInsets();
  const scrollProps = useFocusedInputScroll();
  return (
    <ModalLayer label={label} onDismiss={onDismiss}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          role="button"
          aria-label={t('common.dismiss')}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[
            styles.frame,
            styles[position],
            {marginTop: insets.top, marginBottom: insets.bottom},
          ]}
        >
          <View style={styles.panel}>
            <ScrollView
              {...scrollProps}
              bounces={false}
              keyboardShouldPersistTaps="handled"
            >
              {children}
              {hasLargeText && footer}
            </ScrollView>
            {!hasLargeText && footer}
          </View>
        </View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const useStyles = createStyles(({colors}) => ({
  scrim: {flex: 1, backgroundColor: colors.scrim},
  frame: {flex: 1, alignItems: 'center', pointerEvents: 'box-none'},
  center: {justifyContent: 'center', padding: 16},
  bottom: {justifyContent: 'flex-end', padding: 8},
  panel: {
    width: '100%',
    maxWidth: 480,
    flexShrink: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: 20,
    backgroundColor: colors.raised,
  },
}));
