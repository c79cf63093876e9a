import { Canvas, Circle, Group, Path } from '@shopify/react-native-skia';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import {
  buildArcPath,
  FULL_ARC_SEGMENTS,
  getArcPoint,
  MAX_ARC_LEAN_DEG,
} from '../../components/leanArc';
import { ARC_WIDTH, LeanScale } from '../../components/LeanScale';
import { useLayoutSize } from '../../components/useLayoutSize';
import { darkColors, getLeanColor } from '../../theme/colors';
import { Readouts } from './Readouts';
import { ARC_CIRCLE, STAGE } from './sceneGeometry';
import { Scenery } from './Scenery';
import { SkiaBike } from './SkiaBike';

/** The leaning bike on its road, under the lean gauge. It never renders again while playing. */
export const Stage = memo(function Stage({ frame }) {
  const { t } = useTranslation();
  const [size, handleLayout] = useLayoutSize();

  return (
    <View onLayout={handleLayout} style={styles.stage}>
      {size && (
        <View
          accessible
          role="img"
          accessibilityLabel={t('replay.stageLabel')}
          style={StyleSheet.absoluteFill}
        >
          <Canvas style={size}>
            <Group transform={getFitTransform(size)}>
              <Scenery frame={frame} />
              {FULL_ARC_SEGMENTS.map(segment => (
                <LitSegment key={segment.startDeg} frame={frame} {...segment} />
              ))}
              <Needle frame={frame} />
              <SkiaBike frame={frame} />
            </Group>
          </Canvas>
          <Svg
            {...size}
            viewBox={`0 0 ${STAGE.width} ${STAGE.height}`}
            style={StyleSheet.absoluteFill}
          >
            <LeanScale circle={ARC_CIRCLE} scale={getFitScale(size)} />
          </Svg>
        </View>
      )}
      <Readouts frame={frame} />
    </View>
  );
});

function getFitScale({ width, height }) {
  return Math.min(width / STAGE.width, height / STAGE.height);
}

/** Centres the stage in the canvas at the largest scale that fits, as an SVG viewBox does. */
function getFitTransform({ width, height }) {
  const scale = getFitScale({ width, height });
  return [
    { translateX: (width - scale * STAGE.width) / 2 },
    { translateY: (height - scale * STAGE.height) / 2 },
    { scale },
  ];
}

function LitSegment({ frame, startDeg, endDeg }) {
  const litShare = useDerivedValue(() =>
    Math.max(0, Math.min(1, (frame.value.leanDeg - startDeg) / (endDeg - startDeg))),
  );
  return (
    <Path
      path={buildArcPath(ARC_CIRCLE, startDeg, endDeg)}
      end={litShare}
      color={getLeanColor(startDeg)}
      style="stroke"
      strokeWidth={ARC_WIDTH}
    />
  );
}

function Needle({ frame }) {
  const center = useDerivedValue(() =>
    getArcPoint(
      ARC_CIRCLE,
      Math.max(-MAX_ARC_LEAN_DEG, Math.min(MAX_ARC_LEAN_DEG, frame.value.leanDeg)),
    ),
  );
  return <Circle c={center} r={ARC_WIDTH * 0.75} color={darkColors.text} />;
}

const styles = StyleSheet.create({
  stage: { flex: 1.6, justifyContent: 'flex-end' },
});
