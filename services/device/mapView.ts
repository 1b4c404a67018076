import type {ReactElement, Ref} from 'react';

export type MapRegion = {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
};

export type MapMarker = {
  /** Must change when `icon` changes, because the native map caches the drawing. */
  key: string;
  lat: number;
  lng: number;
  /** Centred on the coordinate. */
  icon: ReactElement;
  size: number;
  zIndex: number;
  accessibilityLabel: string;
  onPress?: () => void;
};

export type MapCircle = {
  key: string;
  lat: number;
  lng: number;
  radiusM: number;
  strokeColor: string;
  fillColor: string;
};

export type MapCamera = {moveToRegion(region: MapRegion): void};

/** A map that fills its parent and draws no controls. */
export type MapViewProps = {
  ref?: Ref<MapCamera>;
  initialRegion: MapRegion;
  markers: MapMarker[];
  circles: MapCircle[];
  isSatellite: boolean;
  isDark: boolean;
  isInteractive: boolean;
  /** Called after the visible region has settled. */
  onRegionChange?: (region: MapRegion) => void;
};
