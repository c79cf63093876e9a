import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { useServices } from '../../data/ServicesContext';
import { useTheme } from '../../theme/ThemeProvider';

const HOLD_DURATION_MS = 2000;
const RELEASE_DURATION_MS = 200;
// A gloved finger on a vibrating bike does not hold still.
const MAX_FINGER_TRAVEL = 80;

const SIZE = 220;
const CENTER = SIZE / 2;
const RING_WIDTH = 8;
const RING_RADIUS = CENTER - RING_WIDTH / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING = { cx: CENTER, cy: CENTER, r: RING_RADIUS, strokeWidth: RING_WIDTH, fill: 'none' };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** Calls `onStop` after a 2 s hold. A screen reader, which cannot hold, gets an action instead. */
export function StopButton({ isDisabled, onStop }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { haptics } = useServices();
  const progress = useSharedValue(0);
  const ringProps = useAnimatedProps(() => ({
    strokeDashoffset: RING_LENGTH * (1 - progress.value),
  }));

  function handleHoldBegin() {
    haptics.trigger('impact');
    // The ring is information, so it also runs when the system reduces motion.
    progress.value = withTiming(1, {
      duration: HOLD_DURATION_MS,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    });
  }

  function handleStop() {
    haptics.trigger('success');
    onStop();
  }

  const holdGesture = Gesture.LongPress()
    .withTestId('stop')
    .enabled(!isDisabled)
    .minDuration(HOLD_DURATION_MS)
    .maxDistance(MAX_FINGER_TRAVEL)
    .runOnJS(true)
    .onBegin(handleHoldBegin)
    .onStart(handleStop)
    .onFinalize(() => {
      progress.value = withTiming(0, { duration: RELEASE_DURATION_MS });
    });

  return (
    <GestureDetector gesture={holdGesture}>
      <View
        accessible
        role="button"
        aria-disabled={isDisabled}
        accessibilityLabel={t('recording.live.stop')}
        accessibilityHint={t('recording.live.holdHint')}
        accessibilityActions={[{ name: 'stop', label: t('recording.live.stopAction') }]}
        onAccessibilityAction={handleStop}
        style={styles.button}
      >
        <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
          <Circle {...RING} stroke={colors.control} />
          <AnimatedCircle
            {...RING}
            stroke={colors.text}
            strokeDasharray={[RING_LENGTH, RING_LENGTH]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
            animatedProps={ringProps}
          />
          <Circle cx={CENTER} cy={CENTER} r={RING_RADIUS - 15} fill={colors.dangerFill} />
        </Svg>
        <AppText variant="title" tone="onAccent" selectable={false}>
          {t('recording.live.stop')}
        </AppText>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  button: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
