import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../data/settings';
import { RideMap } from './RideMap';

const NONE = [];

/**
 * A ride's track coloured by lean, with markers at its maximum lean to each side.
 * `track` is a list of sections; `overlayTracks` and `overlayMarkers` are drawn over it.
 */
export function RideTrackMap({
  ride,
  track = NONE,
  overlayTracks = NONE,
  overlayMarkers = NONE,
  ...mapProps
}) {
  const { t } = useTranslation();
  const { formatAngle } = useFormatter();
  const tracks = useMemo(
    () => [...track.map(points => ({ points })), ...overlayTracks],
    [track, overlayTracks],
  );
  const markers = useMemo(() => {
    const maxima = [
      { id: 'maxLeft', position: ride.maxLeanLeftAt, leanDeg: ride.maxLeanLeftDeg },
      { id: 'maxRight', position: ride.maxLeanRightAt, leanDeg: ride.maxLeanRightDeg },
    ];
    const leanMarkers = maxima
      .filter(({ position }) => position && track.length > 0)
      .map(({ id, position, leanDeg }) => ({
        id,
        ...position,
        label: t(`common.map.${id}`, { angle: formatAngle(leanDeg) }),
      }));
    return [...leanMarkers, ...overlayMarkers];
  }, [ride, track, overlayMarkers, formatAngle, t]);

  return (
    <RideMap
      tracks={tracks}
      markers={markers}
      hasTiles={!ride.isSample}
      accessibilityLabel={t('rides.mapLabel')}
      {...mapProps}
    />
  );
}
