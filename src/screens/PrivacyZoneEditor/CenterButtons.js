import Flag from 'lucide-react-native/icons/flag';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { TrackThumbnail } from '../../components/TrackThumbnail';
import { useRecentRoutes } from '../../components/zoneMap';
import { useServices } from '../../data/ServicesContext';
import { useFormatter } from '../../data/settings';
import { useCurrentPosition } from '../../data/useCurrentPosition';

/** The ways to place a zone that need no map tiles: the phone's position, or a ride's start. */
export function CenterButtons({ onSelect }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { permissions } = useServices();
  const { routes } = useRecentRoutes();
  const { status, requestPosition } = useCurrentPosition(onSelect);
  const [isRideListOpen, setIsRideListOpen] = useState(false);

  const formatRideDate = ({ startedAt }) => formatDate(startedAt, 'long');

  const handleOpenSettings = () =>
    permissions.openSettings().catch(error => console.warn('Could not open the settings', error));

  function handleRoutePress({ startAt }) {
    setIsRideListOpen(false);
    onSelect(startAt);
  }

  return (
    <>
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          icon={LocateFixed}
          style={styles.button}
          label={t('sharing.editor.myPosition')}
          isLoading={status === 'locating'}
          onPress={requestPosition}
        />
        {routes.length > 0 && (
          <Button
            isCompact
            variant="secondary"
            icon={Flag}
            style={styles.button}
            label={t('sharing.editor.rideStart')}
            onPress={() => setIsRideListOpen(true)}
          />
        )}
      </ButtonRow>
      {(status === 'denied' || status === 'unavailable') && (
        <Notice kind="error" message={t(`sharing.editor.positionError.${status}`)}>
          {status === 'denied' && (
            <Button
              isCompact
              variant="secondary"
              label={t('common.openSettings')}
              onPress={handleOpenSettings}
            />
          )}
        </Notice>
      )}
      {isRideListOpen && (
        <Sheet title={t('sharing.editor.rideStartTitle')} onClose={() => setIsRideListOpen(false)}>
          <ListGroup>
            {routes.map(route => (
              <ListRow
                key={route.id}
                leading={
                  <TrackThumbnail size={48} tracks={route.track.map(points => ({ points }))} />
                }
                title={route.name}
                subtitle={formatRideDate(route)}
                onPress={() => handleRoutePress(route)}
              />
            ))}
          </ListGroup>
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={() => setIsRideListOpen(false)}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: 8 } });
