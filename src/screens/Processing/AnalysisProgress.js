import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { ProgressRing } from '../../components/ProgressRing';

/** `progress` runs from 0 to 1. */
export function AnalysisProgress({ progress }) {
  const { t } = useTranslation();
  const percent = Math.round(100 * progress);

  const ring = (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={t('recording.processing.progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <ProgressRing progress={progress} size={168} strokeWidth={10}>
        <AppText variant="value">{t('recording.processing.percent', { percent })}</AppText>
      </ProgressRing>
    </View>
  );

  return (
    <EmptyState
      illustration={ring}
      title={t('recording.processing.title')}
      message={t('recording.processing.message')}
    />
  );
}
