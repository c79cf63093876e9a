import { useEffect, useMemo, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

/**
 * One cursor for the charts and the map of `series`; it clears when `series` changes.
 * @returns {{index: number|null, setIndex: Function, position: object}} `position` is for RideMap.
 */
export function useChartCursor(series) {
  const position = useSharedValue(null);
  const [selection, setSelection] = useState(null);
  const index = selection?.series === series ? selection.index : null;

  useEffect(() => {
    position.set(index === null ? null : { lat: series.lat[index], lon: series.lon[index] });
  }, [position, series, index]);

  return useMemo(
    () => ({ index, position, setIndex: nextIndex => setSelection({ series, index: nextIndex }) }),
    [index, position, series],
  );
}
