import Slider from '@react-native-community/slider';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText } from '../../components/AppText';
import { MAX_ARC_LEAN_DEG } from '../../components/leanArc';
import { useLayoutSize } from '../../components/useLayoutSize';
import { useFormatter } from '../../data/settings';
import { addAlpha, darkColors, getLeanColor } from '../../theme/colors';
import { TOUCH_TARGET_SIZE } from '../../theme/dimensions';
import { buildTimelineBars } from './timelineBars';

const HEIGHT = TOUCH_TARGET_SIZE;
const BAR_PITCH = 4;
const KNOB_SIZE = 18;
const CLOCK_STEP_MS = 1000;
// Without a `step`, Android's slider has 128 positions: 28 s apart in a ride of one hour.
const SLIDER_STEP_COUNT = 1000;

/** The scrubber: the corners of `span`, left ones above the line and right ones below it. */
export function Timeline({ span, corners, timeMs, onSeek }) {
  const [size, handleLayout] = useLayoutSize();
  const width = size?.width ?? 0;
  const { startT, endT } = span;
  const playheadStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: ((timeMs.value - startT) / (endT - startT)) * width }],
  }));

  return (
    <View>
      <View onLayout={handleLayout} style={styles.track}>
        <View style={styles.barClip}>
          {size && <Bars span={span} corners={corners} width={width} />}
          <Animated.View style={[styles.remainder, playheadStyle]} />
        </View>
        <Animated.View style={[styles.playhead, playheadStyle]}>
          <View style={styles.knob} />
        </Animated.View>
      </View>
      <ClockedSlider span={span} corners={corners} timeMs={timeMs} onSeek={onSeek} />
    </View>
  );
}

const Bars = memo(function Bars({ span, corners, width }) {
  const centerY = HEIGHT / 2;
  return (
    <Svg width={width} height={HEIGHT}>
      {buildTimelineBars(corners, span, Math.floor(width / BAR_PITCH)).map((leanDeg, index) => {
        const x = (index + 0.5) * BAR_PITCH;
        const length = Math.max(-1, Math.min(1, leanDeg / MAX_ARC_LEAN_DEG)) * centerY;
        return (
          <Line
            key={index}
            x1={x}
            x2={x}
            y1={centerY}
            y2={centerY + (length || 0.1)}
            stroke={getLeanColor(leanDeg)}
            strokeWidth={2.4}
            strokeLinecap="round"
          />
        );
      })}
    </Svg>
  );
});

/** The invisible slider over the timeline, and the clock below. It renders once a ride second. */
function ClockedSlider({ span, corners, timeMs, onSeek }) {
  const { t } = useTranslation();
  const { formatClock } = useFormatter();
  const [elapsedMs, setElapsedMs] = useState(0);
  const [dragStartMs, setDragStartMs] = useState(null);
  const { startT, endT } = span;
  const elapsedText = formatClock(elapsedMs / 1000);
  const corner = corners.find(
    candidate =>
      candidate.startT <= startT + elapsedMs + CLOCK_STEP_MS / 2 &&
      startT + elapsedMs < candidate.endT,
  );

  useAnimatedReaction(
    () => Math.floor((timeMs.value - startT) / CLOCK_STEP_MS) * CLOCK_STEP_MS,
    (currentMs, previousMs) => {
      if (currentMs !== previousMs) {
        scheduleOnRN(setElapsedMs, currentMs);
      }
    },
  );

  return (
    <>
      <Slider
        tapToSeek
        accessibilityLabel={t('replay.scrubber')}
        aria-valuemin={0}
        aria-valuemax={endT - startT}
        aria-valuenow={elapsedMs}
        aria-valuetext={elapsedText}
        accessibilityValue={{ text: elapsedText }}
        maximumValue={endT - startT}
        step={Math.ceil((endT - startT) / SLIDER_STEP_COUNT)}
        // A new value during a drag would pull the thumb away from the finger.
        value={dragStartMs ?? elapsedMs}
        onSlidingStart={() => setDragStartMs(elapsedMs)}
        onSlidingComplete={() => setDragStartMs(null)}
        onValueChange={value => onSeek(startT + value)}
        minimumTrackTintColor="transparent"
        maximumTrackTintColor="transparent"
        thumbTintColor="transparent"
        style={styles.slider}
      />
      <View style={styles.clock}>
        <AppText variant="label" maxFontSizeMultiplier={1.3} style={styles.time}>
          {elapsedText}
        </AppText>
        <AppText variant="label" tone="secondaryText" maxFontSizeMultiplier={1.3}>
          {corner && t(`common.numberedCorner.${corner.direction}`, { number: corner.id + 1 })}
        </AppText>
        <AppText
          variant="label"
          tone="secondaryText"
          maxFontSizeMultiplier={1.3}
          style={styles.time}
        >
          {formatClock(Math.round((endT - startT) / 1000))}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  track: { height: HEIGHT, marginHorizontal: KNOB_SIZE / 2 },
  barClip: { flex: 1, overflow: 'hidden' },
  remainder: {
    position: 'absolute',
    width: '100%',
    height: HEIGHT,
    backgroundColor: addAlpha(darkColors.background, 0.5),
  },
  playhead: {
    position: 'absolute',
    left: -1,
    width: 2,
    height: HEIGHT,
    backgroundColor: darkColors.text,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: KNOB_SIZE / 2,
    backgroundColor: darkColors.text,
  },
  slider: { position: 'absolute', top: 0, left: 0, right: 0, height: HEIGHT },
  clock: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: 4 },
  time: { fontVariant: ['tabular-nums'] },
});
