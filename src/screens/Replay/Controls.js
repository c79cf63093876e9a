import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { SegmentedControl } from '../../components/SegmentedControl';

const RATES = [1, 2, 4];

/** A skip button without a handler is disabled. */
export function Controls({ playback, onPrevious, onNext }) {
  const { t } = useTranslation();
  const { isPlaying, rate, setRate, togglePlaying } = playback;
  return (
    <View style={styles.controls}>
      <IconButton
        icon={SkipBack}
        label={t('replay.previousCorner')}
        disabled={!onPrevious}
        onPress={onPrevious}
      />
      <IconButton
        isPrimary
        icon={isPlaying ? Pause : Play}
        label={t(isPlaying ? 'replay.pause' : 'replay.play')}
        onPress={togglePlaying}
        style={styles.playButton}
      />
      <IconButton
        icon={SkipForward}
        label={t('replay.nextCorner')}
        disabled={!onNext}
        onPress={onNext}
      />
      <SegmentedControl
        label={t('replay.rate')}
        options={RATES.map(value => ({ value, label: t('replay.rateOption', { rate: value }) }))}
        value={rate}
        onChange={setRate}
        style={styles.rates}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  playButton: { width: 60, height: 60 },
  rates: { marginLeft: 'auto' },
});
