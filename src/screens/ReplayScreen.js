import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingRideScreen } from '../components/PendingRideScreen';
import { Screen } from '../components/Screen';
import { useRideEvents, useRideOverview } from '../data/rideAnalysis';
import { useRide } from '../data/rides';
import { Controls } from './Replay/Controls';
import { findNextCornerT, findPreviousCornerT, getCornerSpan } from './Replay/cornerNavigation';
import { ReplayMap } from './Replay/ReplayMap';
import { Stage } from './Replay/Stage';
import { Timeline } from './Replay/Timeline';
import { usePlayback } from './Replay/usePlayback';

/** Replays a whole ride, or the one corner that `route.params.cornerId` names. */
export function ReplayScreen({ navigation, route }) {
  const { rideId, cornerId } = route.params;
  const { t } = useTranslation();
  const ride = useRide(rideId);
  const overview = useRideOverview(rideId);
  const events = useRideEvents(rideId);
  const header = {
    title: t('replay.title'),
    subtitle:
      cornerId === undefined
        ? ride?.name
        : t('replay.cornerSubtitle', { name: ride?.name, number: cornerId + 1 }),
  };

  if (!overview.data || !events.data) {
    return <PendingRideScreen {...header} queries={[overview, events]} />;
  }
  return (
    <Player
      key={cornerId}
      header={header}
      ride={ride}
      overview={overview.data}
      corners={events.data.corners}
      corner={events.data.corners[cornerId]}
      onCornerChange={nextId => navigation.setParams({ cornerId: nextId })}
    />
  );
}

function Player({ header, ride, overview, corners, corner, onCornerChange }) {
  const cornerSpan = useMemo(
    () => (corner ? getCornerSpan(corner, overview.ride) : null),
    [corner, overview],
  );
  const span = cornerSpan ?? overview.ride;
  // A whole ride opens where it sets off, past the wait after Start.
  const playback = usePlayback(ride.id, span, span.ridingStartT ?? span.startT);
  const { frame, seekTo, series, timeMs } = playback;

  function createSkipHandler(step, findCornerT) {
    if (corner) {
      return corners[corner.id + step] && (() => onCornerChange(corner.id + step));
    }
    return corners.length > 0 ? () => seekTo(findCornerT(corners, timeMs.value)) : undefined;
  }

  if (series.isError) {
    return <PendingRideScreen {...header} queries={[series]} />;
  }
  return (
    <Screen
      {...header}
      isScrollable={false}
      footer={
        <>
          <Timeline span={span} corners={corners} timeMs={timeMs} onSeek={seekTo} />
          <Controls
            playback={playback}
            onPrevious={createSkipHandler(-1, findPreviousCornerT)}
            onNext={createSkipHandler(1, findNextCornerT)}
          />
        </>
      }
    >
      <Stage frame={frame} />
      <ReplayMap ride={ride} track={overview.track} cornerSpan={cornerSpan} frame={frame} />
    </Screen>
  );
}
