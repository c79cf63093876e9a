import { memo } from 'react';
import { Polyline } from 'react-native-maps';
import { v4 as createUuid } from 'uuid';
import { toCoordinate } from './regions';

/**
 * Apple Maps ignores `zIndex` and moves an updated overlay to the top. New keys for each new
 * `lines` mount them all again, which keeps their drawing order.
 */
export const Polylines = memo(function Polylines({ lines, firstZIndex }) {
  const revision = createUuid();
  return lines.map(({ points, color, width }, index) => (
    <Polyline
      key={`${revision}/${index}`}
      coordinates={points.map(toCoordinate)}
      strokeColor={color}
      strokeWidth={width}
      lineCap="round"
      lineJoin="round"
      zIndex={firstZIndex + index}
    />
  ));
});
