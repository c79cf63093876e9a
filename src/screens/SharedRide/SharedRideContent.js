import { FlashList } from '@shopify/flash-list';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AccuracyCard } from '../../components/AccuracyCard';
import { LeanGauge } from '../../components/LeanGauge';
import { Notice } from '../../components/Notice';
import { RideTotals } from '../../components/RideTotals';
import { SectionHeader } from '../../components/SectionHeader';
import { spacing } from '../../theme/dimensions';
import { SharedCornerRow } from './SharedCornerRow';
import { SharedRideMap } from './SharedRideMap';

// A share holds the accuracy score without the estimates behind it.
const EMPTY_ACCURACY = { timestampMs: [] };

/** The map, fixed above the scrolling summary and corners so that a selected corner is in view. */
export function SharedRideContent({ sharedRide, notice }) {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState(null);
  const { summary, corners } = sharedRide;

  const renderCorner = ({ item, index }) => (
    <SharedCornerRow
      corner={item}
      number={index + 1}
      isSelected={index === selectedIndex}
      onPress={() => setSelectedIndex(index === selectedIndex ? null : index)}
    />
  );

  return (
    <>
      <SharedRideMap
        sharedRide={sharedRide}
        cornerIndex={selectedIndex}
        onClearCorner={() => setSelectedIndex(null)}
        style={styles.map}
      />
      <View style={styles.details}>
        <FlashList
          tabIndex={0}
          data={corners}
          renderItem={renderCorner}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <View style={styles.summary}>
              {notice}
              <RideTotals ride={summary} />
              <LeanGauge leftDeg={summary.maxLeanLeftDeg} rightDeg={summary.maxLeanRightDeg} />
              <AccuracyCard score={summary.accuracyScore} accuracy={EMPTY_ACCURACY} />
              <Notice icon={ShieldCheck} message={t('social.sharedRide.trimmed')} />
              <SectionHeader title={t('social.sharedRide.corners', { count: corners.length })} />
            </View>
          }
          ListEmptyComponent={<Notice message={t('social.sharedRide.noCorners')} />}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 2, marginHorizontal: spacing.cardGap, marginVertical: 4 },
  details: { flex: 3 },
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.cardGap },
  summary: { gap: spacing.cardGap, paddingTop: 4, paddingBottom: spacing.cardGap },
});
