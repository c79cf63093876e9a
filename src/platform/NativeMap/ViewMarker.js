import { useEffect, useState } from 'react';
import { Marker } from 'react-native-maps';
import { toCoordinate } from './regions';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const DRAW_DURATION_MS = 500;

/**
 * Centres `children` on a position. Android copies them to a bitmap on every frame while it
 * tracks changes, so tracking stops once they are drawn: a new appearance needs a new `key`.
 */
export function ViewMarker({ position, zIndex, testID, children }) {
  const [isDrawn, setIsDrawn] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsDrawn(true), DRAW_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={toCoordinate(position)}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={!isDrawn}
      tappable={false}
      zIndex={zIndex}
      testID={testID}
    >
      {children}
    </Marker>
  );
}
