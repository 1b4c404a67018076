import {NavigationContext} from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';

import {useServices} from '../ServicesContext';
import {useAnnouncement} from './useAnnouncement';

type Layer = {label: string; onDismiss: () => void; content: ReactNode};

/** Adds or updates the layer `id`, or removes it if `layer` is null. */
type SetLayer = (id: string, layer: Layer | null) => void;

const SetLayerContext = createContext<SetLayer | null>(null);

/**
 * Draws each `ModalLayer` over `children`. React Native's `Modal` is a native
 * window: it covers the banners, and iOS can refuse to present one while
 * another closes, as when a menu opens a dialog.
 */
export function OverlayHost({children}: {children: ReactNode}) {
  const [layers, setLayers] = useState(new Map<string, Layer>());
  const setLayer = useCallback<SetLayer>(
    (id, layer) =>
      setLayers(previous => {
        const next = new Map(previous);
        if (layer) {
          next.set(id, layer);
        } else {
          next.delete(id);
        }
        return next;
      }),
    [],
  );

  return (
    <SetLayerContext value={setLayer}>
      <View collapsable={false} style={styles.fill}>
        {/* If this view were flattened, hiding it would re-parent the native stack. */}
        <View
          collapsable={false}
          aria-hidden={layers.size > 0}
          style={styles.fill}
        >
          {children}
        </View>
        {[...layers].map(([id, {label, onDismiss, content}], index) => (
          <View
            key={id}
            collapsable={false}
            role="dialog"
            aria-label={label}
            aria-modal={index === layers.size - 1}
            aria-hidden={index < layers.size - 1}
            onAccessibilityEscape={onDismiss}
            style={StyleSheet.absoluteFill}
          >
            {content}
          </View>
        ))}
      </View>
    </SetLayerContext>
  );
}

type ModalLayerProps = {
  /** Names the layer for screen readers. */
  label: string;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
  /** Rendered by the host: of the screen's contexts, only navigation reaches them. */
  children: ReactNode;
};

/** Covers the whole app for as long as it is mounted. */
export function ModalLayer({label, onDismiss, children}: ModalLayerProps) {
  const id = useId();
  const setLayer = useContext(SetLayerContext);
  const navigation = useContext(NavigationContext);
  const {backButton} = useServices().device;
  const dismissLayer = useEffectEvent(onDismiss);
  if (!setLayer) {
    throw new Error('ModalLayer must be rendered below OverlayHost');
  }

  useLayoutEffect(() => {
    // Runs before the content mounts, so a field in it can still take the focus.
    Keyboard.dismiss();
    return () => setLayer(id, null);
  }, [id, setLayer]);
  useLayoutEffect(() => {
    const content = (
      <NavigationContext value={navigation}>{children}</NavigationContext>
    );
    setLayer(id, {label, onDismiss, content});
  });
  useEffect(
    () => backButton.interceptPress(() => dismissLayer()),
    [backButton],
  );
  useAnnouncement(label);

  return null;
}

const styles = StyleSheet.create({fill: {flex: 1}});
