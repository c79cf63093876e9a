import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import {
  useAnimatedReaction,
  useFrameCallback,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useRideSeries } from '../../data/rideAnalysis';
import {
  buildWindow,
  EMPTY_FRAME,
  getFrame,
  getWindowRange,
  isInWindow,
  WINDOW_STEP_MS,
} from './replayWindow';

// After the app was in the background, playback continues rather than jumps.
const MAX_FRAME_INTERVAL_MS = 250;

/** The replay's clock over a span, from `initialT`. `timeMs` and `frame` change on the UI thread. */
export function usePlayback(rideId, { startT, endT }, initialT) {
  const isFocused = useIsFocused();
  const [isPlaying, setIsPlaying] = useState(!useReducedMotion());
  const [rate, setRate] = useState(1);
  const [windowIndex, setWindowIndex] = useState(Math.floor(initialT / WINDOW_STEP_MS));
  const windowRange = useMemo(() => getWindowRange(windowIndex), [windowIndex]);
  const series = useRideSeries(rideId, windowRange);
  const timeMs = useSharedValue(initialT);
  const seriesWindow = useSharedValue(null);
  const frame = useSharedValue(EMPTY_FRAME);

  useEffect(() => {
    if (series.data?.length > 0) {
      seriesWindow.value = buildWindow(series.data, windowRange);
    }
  }, [series.data, windowRange, seriesWindow]);

  const advanceTime = useCallback(
    ({ timeSincePreviousFrame }) => {
      'worklet';
      if (isInWindow(seriesWindow.value, timeMs.value)) {
        const stepMs = rate * Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_INTERVAL_MS);
        timeMs.value = Math.min(endT, timeMs.value + stepMs);
      }
    },
    [rate, endT, timeMs, seriesWindow],
  );
  const frameCallback = useFrameCallback(advanceTime, false);
  useEffect(
    () => frameCallback.setActive(isPlaying && isFocused),
    [frameCallback, isPlaying, isFocused],
  );

  useAnimatedReaction(
    () => Math.floor(timeMs.value / WINDOW_STEP_MS),
    (currentIndex, previousIndex) => {
      if (currentIndex !== previousIndex) {
        scheduleOnRN(setWindowIndex, currentIndex);
      }
    },
  );
  useAnimatedReaction(
    () => timeMs.value >= endT,
    hasEnded => {
      if (hasEnded) {
        scheduleOnRN(setIsPlaying, false);
      }
    },
  );
  useAnimatedReaction(
    () =>
      isInWindow(seriesWindow.value, timeMs.value)
        ? getFrame(seriesWindow.value, timeMs.value)
        : null,
    currentFrame => {
      if (currentFrame) {
        frame.value = currentFrame;
      }
    },
  );

  function seekTo(targetMs) {
    timeMs.value = Math.max(startT, Math.min(endT, targetMs));
  }

  function togglePlaying() {
    if (!isPlaying && timeMs.value >= endT) {
      seekTo(startT);
    }
    setIsPlaying(!isPlaying);
  }

  return { timeMs, frame, isPlaying, rate, series, setRate, seekTo, togglePlaying };
}
