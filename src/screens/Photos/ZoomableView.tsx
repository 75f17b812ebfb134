import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** A smaller zoom snaps back, because it would disable paging with no visible reason. */
const MIN_ZOOMED_SCALE = 1.15;
const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;

export interface ZoomProps {
  /** While true, a drag moves the content. Setting it to false zooms out. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** Zooms its content by pinch and double tap. */
export function ZoomableView(props: ZoomProps & { children: ReactNode }) {
  const { isZoomed, onZoomChange, children } = props;
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  /** The point of the content at the centre of the view, relative to the content's own centre. */
  const center = useSharedValue({ x: 0, y: 0 });

  useEffect(() => {
    if (!isZoomed) scale.set(withTiming(1));
  }, [isZoomed, scale]);

  function clampCenter(x: number, y: number): { x: number; y: number } {
    'worklet';
    const hiddenShare = (1 - 1 / scale.get()) / 2;
    const maxX = size.get().width * hiddenShare;
    const maxY = size.get().height * hiddenShare;
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  /** Aims a zoom that starts at scale 1 at the point that was touched. */
  function setZoomTarget(x: number, y: number): void {
    'worklet';
    const { width, height } = size.get();
    if (scale.get() === 1) center.set({ x: x - width / 2, y: y - height / 2 });
  }

  const pinch = Gesture.Pinch()
    .onStart(({ focalX, focalY }) => setZoomTarget(focalX, focalY))
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => {
      const staysZoomed = scale.get() >= MIN_ZOOMED_SCALE;
      if (!staysZoomed) scale.set(withTiming(1));
      scheduleOnRN(onZoomChange, staysZoomed);
    });
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      const { x, y } = center.get();
      center.set(clampCenter(x - changeX / scale.get(), y - changeY / scale.get()));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart(({ x, y }) => {
      setZoomTarget(x, y);
      if (!isZoomed) scale.set(withTiming(DOUBLE_TAP_SCALE));
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y } = clampCenter(center.get().x, center.get().y);
    return { transform: [{ scale: scale.get() }, { translateX: -x }, { translateY: -y }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)} touchAction="pan-x">
      <View
        collapsable={false}
        style={styles.fill}
        onLayout={({ nativeEvent }) => size.set(nativeEvent.layout)}
      >
        <Animated.View style={[styles.fill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
