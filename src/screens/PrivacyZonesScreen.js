import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { LoadingState } from '../components/LoadingState';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { useListZonesQuery } from '../data/privacy';
import { useFormatter } from '../data/settings';
import { ZonesMap } from './PrivacyZones/ZonesMap';

export function PrivacyZonesScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatLength } = useFormatter();
  const { data: zones, isError, refetch } = useListZonesQuery();

  const title = t('sharing.zones.title');
  const openEditor = zone => navigation.navigate('PrivacyZoneEditor', { zone });
  const addButton = (
    <Button icon={Plus} label={t('sharing.zones.add')} onPress={() => openEditor()} />
  );

  if (isError || !zones) {
    return (
      <Screen title={title}>
        {isError ? (
          <ErrorState message={t('sharing.zones.loadFailed')} onRetry={refetch} />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }
  if (zones.length === 0) {
    return (
      <Screen title={title}>
        <EmptyState
          icon={EyeOff}
          title={t('sharing.zones.emptyTitle')}
          message={t('sharing.zones.empty')}
        >
          {addButton}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title={title} footer={addButton}>
      <ZonesMap zones={zones} />
      <ListGroup>
        {zones.map(zone => (
          <ListRow
            key={zone.id}
            icon={MapPin}
            title={zone.name}
            subtitle={t('sharing.zones.radius', { radius: formatLength(zone.radiusM).text })}
            onPress={() => openEditor(zone)}
          />
        ))}
      </ListGroup>
      <Notice
        icon={ShieldCheck}
        title={t('sharing.zones.explanationTitle')}
        message={t('sharing.zones.explanation')}
      />
    </Screen>
  );
}
