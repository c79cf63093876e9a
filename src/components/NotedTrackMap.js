import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { buildNoteOverlays } from './NotedTrackMap/noteOverlays';
import { RideTrackMap } from './RideTrackMap';

/** A ride's map with the spans of its notes marked. */
export function NotedTrackMap({ ride, overview, ...mapProps }) {
  const { t } = useTranslation();
  const overlays = useMemo(
    () =>
      buildNoteOverlays(overview.notes, overview.track, note =>
        t(`summary.notes.${note.kind}.mapLabel`),
      ),
    [overview, t],
  );
  return (
    <RideTrackMap
      ride={ride}
      track={overview.track}
      overlayTracks={overlays.tracks}
      overlayMarkers={overlays.markers}
      {...mapProps}
    />
  );
}
