import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { TrackThumbnail } from '../../components/TrackThumbnail';
import { useFormatter } from '../../data/settings';
import { describeSegment } from './describeSegment';
import { PassValues } from './PassValues';
import { buildSegmentTrack } from './segmentTracks';

export function SegmentRow({ segment, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const tracks = useMemo(() => [buildSegmentTrack(segment)], [segment]);
  const { bestLeanDeg, bestApexSpeed } = segment;
  const { title, subtitle, fullName } = describeSegment(segment, formatter);
  const passCount = t('segments.passCount', { count: segment.passCount });
  const label = t('segments.list.rowLabel', {
    name: fullName,
    passCount,
    lean: bestLeanDeg === null ? t('segments.unmeasured') : formatter.formatAngle(bestLeanDeg),
    speed:
      bestApexSpeed === null ? t('segments.unmeasured') : formatter.formatSpeed(bestApexSpeed).text,
  });

  return (
    <Card
      accessibilityLabel={label}
      onPress={() => navigation.navigate('SegmentDetail', { segmentId: segment.id })}
      style={[styles.row, style]}
    >
      <TrackThumbnail tracks={tracks} trackWidth={3.5} />
      <View style={styles.text}>
        <AppText variant="strongBody" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="label" tone="secondaryText" numberOfLines={2}>
          {subtitle}
        </AppText>
        <AppText variant="strongLabel" tone="accentText">
          {passCount}
        </AppText>
      </View>
      <PassValues leanDeg={bestLeanDeg} apexSpeed={bestApexSpeed} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 10, paddingRight: 16 },
  text: { flex: 1 },
});
