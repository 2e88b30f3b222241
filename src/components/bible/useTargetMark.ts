import { useEffect, useState } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { DURATIONS_MS } from '../../constants/dimensions';

const VISIBLE_DURATION_MS = 2200;

/**
 * The opacity of the mark on the verses that the reader opened at, or null once it has faded. The rows share
 * it, because an exit animation on a row would also run whenever the list recycles that row.
 */
export function useTargetMark(isTextVisible: boolean): SharedValue<number> | null {
  const opacity = useSharedValue(1);
  const [hasFaded, setHasFaded] = useState(false);

  useEffect(() => {
    if (!isTextVisible) return undefined;
    const timers = [
      setTimeout(() => opacity.set(withTiming(0, { duration: DURATIONS_MS.regular })), VISIBLE_DURATION_MS),
      setTimeout(() => setHasFaded(true), VISIBLE_DURATION_MS + DURATIONS_MS.regular),
    ];
    return () => timers.forEach(clearTimeout);
  }, [isTextVisible, opacity]);

  return hasFaded ? null : opacity;
}
