import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated } from 'react-native';
import { useServices } from '../../services/ServicesContext.ts';

/** Returns a value that animates from 0 to 1 on mount. With reduced motion it is set to 1. */
export function useEntranceProgress(): Animated.Value {
  const { crashReporter } = useServices();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled()
      .then((isMotionReduced) => {
        if (isMotionReduced) progress.setValue(1);
        else Animated.spring(progress, { toValue: 1, speed: 4, useNativeDriver: true }).start();
      })
      .catch(crashReporter.recordError);
  }, [progress, crashReporter]);

  return progress;
}
