import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { applyPan, applyZoom, IDENTITY_TRANSFORM } from './zoomTransform';

const DOUBLE_TAP_SCALE = 2.5;

/** Zooms `children` on a pinch or a double tap, and pans them while they are zoomed. */
export function ZoomableView({ children }: { children: ReactNode }) {
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [{ scale, x, y }, setTransform] = useState(IDENTITY_TRANSFORM);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) =>
      setTransform(current =>
        applyZoom(current, scaleChange, { x: focalX, y: focalY }, viewport),
      ),
  });
  const pan = usePanGesture({
    // Leaves the swipe that goes back to the navigator.
    enabled: scale > 1,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) =>
      setTransform(current =>
        applyPan(current, { x: changeX, y: changeY }, viewport),
      ),
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: position =>
      setTransform(current =>
        current.scale > 1
          ? IDENTITY_TRANSFORM
          : applyZoom(current, DOUBLE_TAP_SCALE, position, viewport),
      ),
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const transform = [{ translateX: x }, { translateY: y }, { scale }];

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onLayout={event => setViewport(event.nativeEvent.layout)}
          style={styles.viewport}
        >
          <View style={[styles.content, { transform }]}>{children}</View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'box-only' },
});
