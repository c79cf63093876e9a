import { useCallback, useEffect, useRef, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { CursorGraphic } from '../../components/RideMap/MarkerGraphic';
import { ViewMarker } from './ViewMarker';

const UPDATE_INTERVAL_MS = 50;

/** The map's own marker animation drops calls on iOS, so this re-renders at up to 20 Hz. */
export function CursorMarker({ cursor, zIndex }) {
  const [position, setPosition] = useState(null);
  const update = useRef({ position: null, timer: null }).current;

  const schedulePosition = useCallback(
    nextPosition => {
      update.position = nextPosition;
      update.timer ??= setTimeout(() => {
        update.timer = null;
        setPosition(update.position);
      }, UPDATE_INTERVAL_MS);
    },
    [update],
  );

  useAnimatedReaction(
    () => cursor.value,
    nextPosition => scheduleOnRN(schedulePosition, nextPosition),
  );
  useEffect(() => () => clearTimeout(update.timer), [update]);

  return (
    position && (
      <ViewMarker position={position} zIndex={zIndex} testID="map-cursor">
        <CursorGraphic />
      </ViewMarker>
    )
  );
}
