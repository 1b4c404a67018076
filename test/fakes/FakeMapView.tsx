import {useEffect, useImperativeHandle, useRef} from 'react';
import {Pressable, View} from 'react-native';

import type {MapViewProps} from '../../services/device/mapView';

/** Renders each marker as a button with its accessibility label. */
export function FakeMapView({
  ref,
  markers,
  circles,
  onRegionChange,
}: MapViewProps) {
  const onRegionChangeRef = useRef(onRegionChange);
  useEffect(() => {
    onRegionChangeRef.current = onRegionChange;
  });
  useImperativeHandle(ref, () => ({
    moveToRegion: region => onRegionChangeRef.current?.(region),
  }));

  return (
    <View testID="map-view">
      {circles.map(circle => (
        <View key={circle.key} testID="map-circle" />
      ))}
      {markers.map(marker => (
        <Pressable
          key={marker.key}
          role="button"
          aria-label={marker.accessibilityLabel}
          onPress={marker.onPress}
        >
          {marker.icon}
        </Pressable>
      ))}
    </View>
  );
}
