import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { LabeledSlider } from '../../components/LabeledSlider';
import { useFormatter } from '../../data/settings';
import { TRIM_RANGE_M } from '../../storage/settingsStorage';

export function TrimSetting({ trimM, onChange }) {
  const { t } = useTranslation();
  const { formatLength } = useFormatter();
  const [draggedM, setDraggedM] = useState(null);

  function handleRelease(value) {
    setDraggedM(null);
    onChange(value);
  }

  return (
    <View style={styles.setting}>
      <LabeledSlider
        label={t('settings.trim')}
        valueText={formatLength(draggedM ?? trimM).text}
        value={trimM}
        minimumValue={TRIM_RANGE_M.min}
        maximumValue={TRIM_RANGE_M.max}
        step={50}
        onValueChange={setDraggedM}
        onSlidingComplete={handleRelease}
      />
      <AppText variant="label" tone="secondaryText">
        {t('settings.trimHint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  setting: { paddingVertical: 14 },
});
