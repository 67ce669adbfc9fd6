import { useLayoutEffect, useMemo, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { SECOND_MS } from '../utils/durations';
import useIsMotionReduced from './useIsMotionReduced';
import useRuntime from './useRuntime';

const DURATION_MS = 160;
const SLIDE_DISTANCE = 12;

/** An older message is only being scrolled into view. */
const MAX_NEW_AGE_MS = 2 * SECOND_MS;

/** Returns an animated style that slides a message in when it is new. */
export default function useEntranceStyle({ id, createdAt }) {
  const runtime = useRuntime();
  const isMotionReduced = useIsMotionReduced();
  const [offset] = useState(() => new Animated.Value(0));

  // Rows are recycled, so a change of `id` is what marks an entrance.
  useLayoutEffect(() => {
    if (isMotionReduced || runtime.getTimeMs() - createdAt > MAX_NEW_AGE_MS) {
      return undefined;
    }
    offset.setValue(SLIDE_DISTANCE);
    Animated.timing(offset, {
      toValue: 0,
      duration: DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    }).start();
    return () => offset.setValue(0);
  }, [id, createdAt, isMotionReduced, runtime, offset]);

  return useMemo(() => ({ transform: [{ translateY: offset }] }), [offset]);
}
