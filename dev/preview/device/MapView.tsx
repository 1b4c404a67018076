import 'leaflet/dist/leaflet.css';
import './map.css';

import L from 'leaflet';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {createPortal} from 'react-dom';

import type {
  MapMarker,
  MapRegion,
  MapViewProps,
} from '../../../services/device/mapView';

const MAX_ZOOM = 21;

function toBounds(region: MapRegion): L.LatLngBounds {
  const {latitude, longitude, latitudeDelta, longitudeDelta} = region;
  return L.latLngBounds(
    [latitude - latitudeDelta / 2, longitude - longitudeDelta / 2],
    [latitude + latitudeDelta / 2, longitude + longitudeDelta / 2],
  );
}

function toRegion(bounds: L.LatLngBounds): MapRegion {
  return {
    latitude: bounds.getCenter().lat,
    longitude: bounds.getCenter().lng,
    latitudeDelta: bounds.getNorth() - bounds.getSouth(),
    longitudeDelta: bounds.getEast() - bounds.getWest(),
  };
}

/** Leaflet in place of Google Maps. It loads no tiles and draws a grid instead. */
export function MapView({
  ref,
  initialRegion,
  markers,
  circles,
  isSatellite,
  isDark,
  isInteractive,
  onRegionChange,
}: MapViewProps) {
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map | null>(null);
  const [initialBounds] = useState(() => toBounds(initialRegion));
  const reportRegion = useEffectEvent((region: MapRegion) =>
    onRegionChange?.(region),
  );
  useImperativeHandle(
    ref,
    () => ({moveToRegion: region => map?.fitBounds(toBounds(region))}),
    [map],
  );

  useEffect(() => {
    if (!container.current) {
      return;
    }
    const createdMap = L.map(container.current, {
      attributionControl: false,
      zoomControl: false,
      // A zoom animation that outlives its map throws.
      zoomAnimation: false,
      zoomSnap: 0,
      maxZoom: MAX_ZOOM,
      keyboard: isInteractive,
      // Leaflet would measure a hidden tab as 0 x 0.
      trackResize: false,
    });
    createdMap.on('moveend', () =>
      reportRegion(toRegion(createdMap.getBounds())),
    );
    createdMap.fitBounds(initialBounds);
    L.gridLayer({tileSize: 64}).addTo(createdMap);
    setMap(createdMap);
    const observer = new ResizeObserver(([entry]) => {
      if (entry?.contentRect.width) {
        createdMap.invalidateSize();
      }
    });
    observer.observe(container.current);
    return () => {
      observer.disconnect();
      createdMap.remove();
    };
  }, [initialBounds, isInteractive]);

  useEffect(() => {
    if (!map) {
      return;
    }
    const layers = circles.map(({lat, lng, radiusM, strokeColor, fillColor}) =>
      L.circle([lat, lng], {
        radius: radiusM,
        color: strokeColor,
        weight: 1,
        dashArray: '3',
        fillColor,
        fillOpacity: 1,
        interactive: false,
      }).addTo(map),
    );
    return () => layers.forEach(layer => layer.remove());
  }, [map, circles]);

  return (
    <div className="map" data-dark={isDark} data-satellite={isSatellite}>
      <div ref={container} />
      {map &&
        markers.map(marker => (
          <Marker key={marker.key} map={map} marker={marker} />
        ))}
    </div>
  );
}

function Marker({map, marker}: {map: L.Map; marker: MapMarker}) {
  const {lat, lng, size, zIndex, icon, accessibilityLabel, onPress} = marker;
  const [element] = useState(() => document.createElement('div'));

  useEffect(() => {
    const layer = L.marker([lat, lng], {
      icon: L.divIcon({html: element, className: '', iconSize: [size, size]}),
      keyboard: false,
      zIndexOffset: zIndex * 1000,
    }).addTo(map);
    return () => {
      layer.remove();
    };
  }, [map, element, lat, lng, size, zIndex]);

  return createPortal(
    <button
      aria-label={accessibilityLabel}
      disabled={!onPress}
      onClick={onPress}
    >
      {icon}
    </button>,
    element,
  );
}
