import { createElement, useImperativeHandle } from 'react';

// react-native-maps as host elements that keep their props for a test to read.
export const Circle = 'MapCircle';
export const Marker = 'MapMarker';
export const Polyline = 'MapPolyline';
export const UrlTile = 'MapUrlTile';

export const animateToRegion = jest.fn();

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ animateToRegion }));
  return createElement('MapView', { testID: 'native-map', ...props });
}
