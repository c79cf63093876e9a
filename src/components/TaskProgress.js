import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from './AppText';
import { EmptyState } from './EmptyState';
import { ProgressRing } from './ProgressRing';

/** Fills a screen's body while a long task runs. `progress` runs from 0 to 1. */
export function TaskProgress({ progress, title, label = title, message, children }) {
  const { t } = useTranslation();
  const percent = Math.round(100 * progress);

  const ring = (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <ProgressRing progress={progress} size={168} strokeWidth={10}>
        <AppText variant="value">{t('common.percent', { percent })}</AppText>
      </ProgressRing>
    </View>
  );

  return (
    <EmptyState illustration={ring} title={title} message={message}>
      {children}
    </EmptyState>
  );
}
