import {type ComponentRef, useImperativeHandle, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import MapView, {Circle, Marker, PROVIDER_GOOGLE} from 'react-native-maps';

import type {MapMarker, MapViewProps} from '../device/mapView';

const CENTER_ANCHOR = {x: 0.5, y: 0.5};
const ANIMATION_DURATION_MS = 300;

function IconMarker({marker}: {marker: MapMarker}) {
  const markerRef = useRef<ComponentRef<typeof Marker>>(null);
  return (
    <Marker
      ref={markerRef}
      coordinate={{latitude: marker.lat, longitude: marker.lng}}
      anchor={CENTER_ANCHOR}
      zIndex={marker.zIndex}
      // Marker passes its props straight to a native view, which knows no aria-label.
      accessibilityLabel={marker.accessibilityLabel}
      onPress={marker.onPress}
      // Tracking would rasterize every marker on every frame.
      tracksViewChanges={false}
    >
      <View
        collapsable={false}
        style={{width: marker.size, height: marker.size}}
        onLayout={() => markerRef.current?.redraw()}
      >
        {marker.icon}
      </View>
    </Marker>
  );
}

export function GoogleMapView({
  ref,
  initialRegion,
  markers,
  circles,
  isSatellite,
  isDark,
  isInteractive,
  onRegionChange,
}: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  useImperativeHandle(
    ref,
    () => ({
      moveToRegion: region =>
        mapRef.current?.animateToRegion(region, ANIMATION_DURATION_MS),
    }),
    [],
  );

  return (
    <View
      style={StyleSheet.absoluteFill}
      pointerEvents={isInteractive ? 'auto' : 'none'}
    >
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        provider={PROVIDER_GOOGLE}
        initialRegion={initialRegion}
        mapType={isSatellite ? 'hybrid' : 'standard'}
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        // Clustering assumes a north-up rectangle.
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsIndoors={false}
        onRegionChangeComplete={region => onRegionChange?.(region)}
      >
        {circles.map(circle => (
          <Circle
            key={circle.key}
            center={{latitude: circle.lat, longitude: circle.lng}}
            radius={circle.radiusM}
            strokeColor={circle.strokeColor}
            fillColor={circle.fillColor}
          />
        ))}
        {markers.map(marker => (
          <IconMarker key={marker.key} marker={marker} />
        ))}
      </MapView>
    </View>
  );
}
