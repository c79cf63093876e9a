import Scissors from 'lucide-react-native/icons/scissors';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_RIDE_DISTANCE_M, MIN_RIDE_DURATION_S } from '../../analysis/thresholds';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Stat, StatRow } from '../../components/Stat';
import { findSuggestedEndT } from '../../data/crop';
import { useFormatter } from '../../data/settings';
import { CropMap } from './CropMap';
import { measureSelection, moveEdge } from './cropSelection';
import { EdgeSlider } from './EdgeSlider';
import { SpeedProfile } from './SpeedProfile';

/** `outcome` is that of the last `changeCrop`; `onSubmit` takes a crop, or null to undo. */
export function CropEditor({ ride, overview, series, outcome, onSubmit }) {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatLength } = useFormatter();
  // Whole seconds, so that a slider can return to either bound exactly.
  const bounds = ride.crop ?? {
    startT: Math.floor(overview.ride.startT / 1000) * 1000,
    endT: Math.ceil(overview.ride.endT / 1000) * 1000,
  };
  const [selection, setSelection] = useState(() => ({
    startT: bounds.startT,
    endT: findSuggestedEndT(overview.ride) ?? bounds.endT,
  }));
  const { durationS, distanceM, isLongEnough } = measureSelection(series, selection);
  const removedS = (bounds.endT - bounds.startT) / 1000 - durationS;
  const isTooShort = removedS > 0 && !isLongEnough;
  const limits = {
    duration: formatDuration(MIN_RIDE_DURATION_S).text,
    distance: formatLength(MIN_RIDE_DISTANCE_M).text,
  };

  const handleChange = (edge, edgeT) =>
    setSelection(current => moveEdge(current, edge, edgeT, bounds));
  const sliderProps = { bounds, selection, onChange: handleChange };

  // One line of text serves all three messages, so that the sliders never move during a drag.
  const showsLimits = isTooShort || outcome === 'too_short';
  const hintKey = ride.crop ? 'croppedHint' : 'hint';

  const footer = (
    <>
      {outcome === 'failed' && <Notice kind="error" message={t('backup.crop.failed')} />}
      <AppText
        variant="label"
        tone={showsLimits ? 'warning' : 'secondaryText'}
        aria-live="polite"
        style={styles.hint}
      >
        {t(`backup.crop.${showsLimits ? 'tooShort' : hintKey}`, limits)}
      </AppText>
      <ButtonRow>
        {ride.crop && (
          <Button
            variant="secondary"
            icon={Undo2}
            label={t('backup.crop.undo')}
            onPress={() => onSubmit(null)}
          />
        )}
        <Button
          icon={Scissors}
          label={t('backup.crop.apply')}
          disabled={removedS === 0 || isTooShort}
          onPress={() => onSubmit(selection)}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen title={t('backup.crop.title')} subtitle={ride.name} footer={footer}>
      <CropMap track={overview.track} series={series} selection={selection} />
      <StatRow style={styles.totals}>
        <Stat isSmall label={t('common.stats.distance')} {...formatDistance(distanceM)} />
        <Stat isSmall label={t('common.stats.time')} {...formatDuration(durationS)} />
        <Stat
          isSmall
          isRightAligned
          label={t('backup.crop.removed')}
          {...formatDuration(removedS)}
        />
      </StatRow>
      <Card style={styles.controls}>
        <SpeedProfile series={series} bounds={bounds} selection={selection} />
        <EdgeSlider edge="startT" {...sliderProps} />
        <EdgeSlider edge="endT" {...sliderProps} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  totals: { paddingHorizontal: 8, paddingVertical: 4 },
  controls: { gap: 6, paddingTop: 12, paddingBottom: 2 },
  hint: { textAlign: 'center' },
});
