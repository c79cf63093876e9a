import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RideMap } from '../../components/RideMap';
import { getZoneFrame, useRecentRoutes, ZONE_COLOR } from '../../components/zoneMap';
import { radii } from '../../theme/dimensions';

const MAX_LABEL_LENGTH = 14;

function truncateLabel(name) {
  const characters = [...name];
  return characters.length > MAX_LABEL_LENGTH
    ? `${characters.slice(0, MAX_LABEL_LENGTH - 1).join('')}…`
    : name;
}

export function ZonesMap({ zones }) {
  const { t } = useTranslation();
  const { tracks } = useRecentRoutes();
  const layers = useMemo(
    () => ({
      circles: zones.map(zone => ({ ...zone, color: ZONE_COLOR })),
      markers: zones.map(({ id, lat, lon, name }) => ({
        id,
        lat,
        lon,
        label: truncateLabel(name),
      })),
      fitPositions: zones.flatMap(getZoneFrame),
    }),
    [zones],
  );

  return (
    <RideMap
      {...layers}
      tracks={tracks}
      trackWidth={3}
      accessibilityLabel={t('sharing.zones.mapLabel', { count: zones.length })}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({ map: { height: 280, borderRadius: radii.hero } });
