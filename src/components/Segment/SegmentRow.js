import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../data/settings';
import { describeSegment } from '../../i18n/describeSegment';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { TrackThumbnail } from '../TrackThumbnail';
import { PassValues } from './PassValues';
import { buildSegmentTrack } from './segmentTracks';

export function SegmentRow({ segment, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const tracks = useMemo(() => [buildSegmentTrack(segment)], [segment]);
  const { bestLeanDeg, bestApexSpeed } = segment;
  const { title, subtitle } = describeSegment(segment, formatter);
  const passCount = t('segments.passCount', { count: segment.passCount });

  return (
    <Card
      accessibilityHint={t('segments.list.rowHint')}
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
