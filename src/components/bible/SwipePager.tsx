import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATIONS_MS, SPACING } from '../../constants/dimensions';
import type { PageLinks } from './ChapterBar';

const COMMIT_DISTANCE = 72;
const VELOCITY_PROJECTION_SECONDS = 0.1;
const DRAG_RESISTANCE = 0.35;

/** Follows a horizontal swipe, and turns the page when it is released far or fast enough. */
export function SwipePager({ previous, next, children }: PageLinks & { children: ReactNode }): ReactElement {
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const turnPage = (isForward: boolean): void => (isForward ? next : previous)?.onPress();

  const swipe = Gesture.Pan()
    .withTestId('chapter-swipe')
    .activeOffsetX([-SPACING.xl, SPACING.xl])
    .failOffsetY([-SPACING.lg, SPACING.lg])
    // The left edge belongs to the system's back gesture.
    .hitSlop({ left: -SPACING.xl })
    .onUpdate(({ translationX }) => {
      'worklet';
      offset.set(translationX * DRAG_RESISTANCE);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      'worklet';
      const distance = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
      if (isCompleted && Math.abs(distance) >= COMMIT_DISTANCE) scheduleOnRN(turnPage, distance < 0);
      offset.set(withTiming(0, { duration: DURATIONS_MS.fast }));
    });

  return (
    <View style={styles.viewport}>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[styles.page, animatedStyle]}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' }, page: { flex: 1 } });
