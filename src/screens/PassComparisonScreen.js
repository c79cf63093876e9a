import GitCompare from 'lucide-react-native/icons/git-compare-arrows';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorState } from '../components/ErrorState';
import { LoadingState } from '../components/LoadingState';
import { Screen } from '../components/Screen';
import { getPassKey } from '../components/Segment/passDisplay';
import { SegmentLoader } from '../components/Segment/SegmentLoader';
import { usePassProfiles } from '../data/segments';
import { useFormatter } from '../data/settings';
import { describeSegment } from '../i18n/describeSegment';
import { spacing } from '../theme/dimensions';
import { choosePasses } from './PassComparison/choosePasses';
import { PassOverlay } from './PassComparison/PassOverlay';
import { PassPickerSheet } from './PassComparison/PassPickerSheet';
import { PassSelector } from './PassComparison/PassSelector';

const OTHER_SIDES = { first: 'second', second: 'first' };

/** `route.params` is `{segmentId, passKey}`; the optional `passKey` chooses the first pass. */
export function PassComparisonScreen({ route }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { segmentId, passKey } = route.params;
  const title = t('segments.comparison.title');

  return (
    <SegmentLoader segmentId={segmentId} title={title}>
      {segment => (
        <Screen title={title} subtitle={describeSegment(segment, formatter).fullName}>
          {segment.passCount > 1 ? (
            <PassComparison segment={segment} initialPassKey={passKey} />
          ) : (
            <ErrorState
              icon={GitCompare}
              title={t('segments.comparison.tooFewTitle')}
              message={t('segments.comparison.tooFewMessage')}
            />
          )}
        </Screen>
      )}
    </SegmentLoader>
  );
}

function PassComparison({ segment, initialPassKey }) {
  const { t } = useTranslation();
  const [passKeys, setPassKeys] = useState({ first: initialPassKey });
  const [pickerSide, setPickerSide] = useState(null);
  const passes = choosePasses(segment.passes, passKeys);
  const {
    data: profiles,
    isError,
    refetch,
  } = usePassProfiles(segment, [passes.first, passes.second]);

  // Choosing the pass that is on the other side swaps the two.
  function handleSelect(pass) {
    const otherSide = OTHER_SIDES[pickerSide];
    const otherPass = pass === passes[otherSide] ? passes[pickerSide] : passes[otherSide];
    setPassKeys({ [pickerSide]: getPassKey(pass), [otherSide]: getPassKey(otherPass) });
    setPickerSide(null);
  }

  return (
    <>
      <View style={styles.selectors}>
        {Object.entries(passes).map(([side, pass]) => (
          <PassSelector
            key={side}
            letter={t(`segments.comparison.${side}`)}
            pass={pass}
            onPress={() => setPickerSide(side)}
          />
        ))}
      </View>
      {isError && <ErrorState message={t('segments.consistency.error')} onRetry={refetch} />}
      {!isError && !profiles && <LoadingState />}
      {!isError && profiles && (
        <PassOverlay
          key={Object.values(passes).map(getPassKey).join()}
          passes={passes}
          profiles={profiles}
        />
      )}
      {pickerSide && (
        <PassPickerSheet
          letter={t(`segments.comparison.${pickerSide}`)}
          passes={segment.passes}
          selectedPass={passes[pickerSide]}
          onSelect={handleSelect}
          onClose={() => setPickerSide(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  selectors: { flexDirection: 'row', gap: spacing.cardGap },
});
