import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ErrorState({ icon = TriangleAlert, title, message, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={icon}
      title={title ?? t('common.errorTitle')}
      message={message ?? t('common.errorMessage')}
    >
      {onRetry && <Button label={t('common.retry')} onPress={() => onRetry()} />}
    </EmptyState>
  );
}
