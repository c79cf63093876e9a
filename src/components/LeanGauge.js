import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse } from 'react-native-svg';
import { useFormatter } from '../data/settings';
import { sceneColors } from '../theme/bikeColors';
import { SvgBike } from './Bike/SvgBike';
import { Card } from './Card';
import { ARC_WIDTH, LeanScale } from './LeanScale';
import { LitLeanArcs } from './LitLeanArcs';
import { Stat } from './Stat';

const WIDTH = 300;
const HEIGHT = 176;
const CIRCLE = { x: WIDTH / 2, y: 162, radius: 134 };
const BIKE = { x: WIDTH / 2, y: 170, scale: 0.7 };

/** A card with a ride's maximum lean to each side, both given as magnitudes. */
export const LeanGauge = memo(function LeanGauge({ leftDeg, rightDeg }) {
  const { t } = useTranslation();
  const { formatAngle } = useFormatter();
  // The bikes are several hundred SVG nodes. They mount after the screen, so its transition can start.
  const hasBikes = useDeferredValue(true, false);
  const left = formatAngle(leftDeg);
  const right = formatAngle(rightDeg);

  return (
    <Card
      accessible
      role="img"
      accessibilityLabel={t('common.stats.leanGauge', { left, right })}
      style={styles.card}
    >
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <LeanScale circle={CIRCLE} />
        <LitLeanArcs circle={CIRCLE} leftDeg={leftDeg} rightDeg={rightDeg} width={ARC_WIDTH} />
        <Ellipse cx={BIKE.x} cy={BIKE.y} rx={34} ry={4} fill={sceneColors.shadow} opacity={0.35} />
        {hasBikes && (
          <>
            <SvgBike {...BIKE} leanDeg={-leftDeg} opacity={0.2} />
            <SvgBike {...BIKE} leanDeg={rightDeg} opacity={0.2} />
            <SvgBike {...BIKE} />
          </>
        )}
      </Svg>
      <View style={styles.values}>
        <Stat label={t('common.stats.maxLeft')} value={left} />
        <Stat isRightAligned label={t('common.stats.maxRight')} value={right} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingTop: 10, paddingBottom: 12 },
  values: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -50 },
});
