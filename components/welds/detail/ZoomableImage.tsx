import {useEffect, useRef, useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

import {NO_ZOOM, panZoom, scaleZoom, type Zoom} from '../../../models/zoom';

const STEP_SCALE = 2.5;

type Props = {
  uri: string;
  label: string;
  /** Setting it zooms into the centre or back out. */
  isZoomed: boolean;
  onZoomedChange: (isZoomed: boolean) => void;
};

/** Zooms on a pinch or a double tap, and pans while it is zoomed. */
export function ZoomableImage({uri, label, isZoomed, onZoomedChange}: Props) {
  const size = useRef({width: 0, height: 0});
  const zoom = useRef(NO_ZOOM);
  const [scale] = useState(() => new Animated.Value(1));
  const [offset] = useState(() => new Animated.ValueXY());

  useEffect(() => {
    if (isZoomed !== zoom.current.scale > 1) {
      zoom.current = isZoomed ? {...NO_ZOOM, scale: STEP_SCALE} : NO_ZOOM;
      scale.setValue(zoom.current.scale);
      offset.setValue(zoom.current);
    }
  }, [isZoomed, offset, scale]);

  function setZoom(nextZoom: Zoom) {
    zoom.current = nextZoom;
    scale.setValue(nextZoom.scale);
    offset.setValue(nextZoom);
    onZoomedChange(nextZoom.scale > 1);
  }

  function scaleAt(x: number, y: number, factor: number) {
    const {width, height} = size.current;
    const focus = {x: x - width / 2, y: y - height / 2};
    setZoom(scaleZoom(zoom.current, factor, focus, size.current));
  }

  const pinch = usePinchGesture({
    onUpdate: event => scaleAt(event.focalX, event.focalY, event.scaleChange),
  });
  const pan = usePanGesture({
    enabled: isZoomed,
    onUpdate: ({changeX, changeY}) =>
      setZoom(panZoom(zoom.current, {x: changeX, y: changeY}, size.current)),
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: ({x, y}) =>
      isZoomed ? setZoom(NO_ZOOM) : scaleAt(x, y, STEP_SCALE),
  });
  const gestures = useSimultaneousGestures(pinch, pan, doubleTap);

  return (
    <GestureDetector
      gesture={gestures}
      touchAction={isZoomed ? 'none' : 'pan-x'}
    >
      <View
        style={styles.frame}
        onLayout={event => {
          size.current = event.nativeEvent.layout;
        }}
      >
        <Animated.Image
          accessible
          aria-label={label}
          source={{uri}}
          resizeMode="contain"
          // Android would otherwise decode only as many pixels as the view has.
          resizeMethod="scale"
          style={[
            styles.image,
            {transform: [...offset.getTranslateTransform(), {scale}]},
          ]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden'},
  image: {width: '100%', height: '100%', pointerEvents: 'none'},
});
