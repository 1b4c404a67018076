import {useEffect} from 'react';
import {Notifier, NotifierRoot} from 'react-native-notifier';

/** Draws the banners of `showBanner`. */
export function BannerHost() {
  // A queued banner would otherwise start its timer after the unmount.
  useEffect(() => () => Notifier.clearQueue(), []);
  return <NotifierRoot />;
}
