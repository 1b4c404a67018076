import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {Notifier} from 'react-native-notifier';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStore} from 'zustand/vanilla';

import {
  FLOATING_SHADOW,
  MAX_CONTENT_WIDTH,
  RADIUS,
  type Tone,
} from '../../stylesheets/tokens';
import {Notice} from './Notice';

const ICONS: Record<Tone, LucideIcon> = {
  accent: Info,
  neutral: Info,
  ok: CircleCheck,
  warning: TriangleAlert,
  failed: CircleAlert,
};

const SUCCESS_DURATION_MS = 2500;
const DEFAULT_DURATION_MS = 6000;
const HEADER_HEIGHT = 56;

type BannerProps = {tone: Tone; title?: string; message: string};

/** The newest banner, until it has left the screen. */
export const currentBanner = createStore<BannerProps | null>(() => null);

/** Shows a short message that disappears by itself. */
export function showBanner(banner: BannerProps) {
  AccessibilityInfo.announceForAccessibility(
    [banner.title, banner.message].join(' '),
  );
  currentBanner.setState(banner, true);
  Notifier.showNotification({
    Component: Banner,
    componentProps: {banner},
    duration: banner.tone === 'ok' ? SUCCESS_DURATION_MS : DEFAULT_DURATION_MS,
    onHidden() {
      if (currentBanner.getState() === banner) {
        currentBanner.setState(null);
      }
    },
  });
}

function Banner({banner}: {banner: BannerProps}) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.frame, {paddingTop: insets.top + HEADER_HEIGHT + 8}]}>
      <View style={styles.shadow}>
        <Notice {...banner} isPinned icon={ICONS[banner.tone]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    padding: 12,
  },
  shadow: {borderRadius: RADIUS, boxShadow: FLOATING_SHADOW},
});
