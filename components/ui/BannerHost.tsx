import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {Notifier, NotifierRoot} from 'react-native-notifier';
import {useStore} from 'zustand';

import {currentBanner} from './showBanner';

/** Draws the banners of `showBanner`. */
export function BannerHost() {
  const isIdle = useStore(currentBanner, banner => banner === null);
  // A queued banner would otherwise start its timer after the unmount.
  useEffect(
    () => () => {
      Notifier.clearQueue();
      currentBanner.setState(null);
    },
    [],
  );
  return (
    // The idle notifier keeps a button off screen, which a screen reader would reach.
    <View aria-hidden={isIdle} style={[StyleSheet.absoluteFill, styles.host]}>
      <NotifierRoot />
    </View>
  );
}

// Taps go through, so a banner never delays the next weld.
const styles = StyleSheet.create({host: {pointerEvents: 'none'}});
