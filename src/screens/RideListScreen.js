import { useTranslation } from 'react-i18next';
import { Screen } from '../components/Screen';

export function RideListScreen() {
  const { t } = useTranslation();
  return <Screen isTab title={t('common.tabs.rides')} />;
}
