import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { LabeledSlider } from '../../components/LabeledSlider';
import { useFormatter } from '../../data/settings';
import { useTheme } from '../../theme/ThemeProvider';

// On a long ride one point of the slider is minutes, so buttons make the fine adjustment.
const NUDGE_MS = 5000;

/** Sets one edge ('startT' or 'endT') of the selection. */
export function EdgeSlider({ edge, bounds, selection, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatClock } = useFormatter();
  const edgeT = selection[edge];
  const isStart = edge === 'startT';

  return (
    <View style={styles.row}>
      <IconButton
        icon={Minus}
        label={t(`backup.crop.earlier.${edge}`)}
        disabled={edgeT <= bounds.startT}
        onPress={() => onChange(edge, edgeT - NUDGE_MS)}
      />
      <View style={styles.slider}>
        <LabeledSlider
          label={t(isStart ? 'backup.crop.start' : 'backup.crop.end')}
          valueText={formatClock(edgeT / 1000)}
          minimumValue={bounds.startT / 1000}
          maximumValue={bounds.endT / 1000}
          step={1}
          value={edgeT / 1000}
          minimumTrackTintColor={isStart ? colors.controlOutline : colors.accentText}
          maximumTrackTintColor={isStart ? colors.accentText : colors.controlOutline}
          onValueChange={valueS => onChange(edge, Math.round(valueS) * 1000)}
        />
      </View>
      <IconButton
        icon={Plus}
        label={t(`backup.crop.later.${edge}`)}
        disabled={edgeT >= bounds.endT}
        onPress={() => onChange(edge, edgeT + NUDGE_MS)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  slider: { flex: 1 },
});
