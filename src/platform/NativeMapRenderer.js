import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Circle, UrlTile } from 'react-native-maps';
import { MarkerGraphic } from '../components/RideMap/MarkerGraphic';
import { SvgMapRenderer } from '../components/RideMap/SvgMapRenderer';
import { useServices } from '../data/ServicesContext';
import { TILE_SIZE } from '../geo/viewport';
import { addAlpha } from '../theme/colors';
import { CursorMarker } from './NativeMap/CursorMarker';
import { Polylines } from './NativeMap/Polylines';
import { toCoordinate, toPosition, toRegion, toViewport } from './NativeMap/regions';
import { ViewMarker } from './NativeMap/ViewMarker';

const READY_TIMEOUT_MS = 5000;
const MOVE_DURATION_MS = 200;
const TILE_MAX_AGE_S = 30 * 24 * 60 * 60;
const Z_INDEXES = { tiles: -1, circles: 1, lines: 2, markers: 1, cursor: 2 };

/**
 * Draws with react-native-maps, or with SVG if the map is not ready in time, as when Google's SDK
 * has never been online.
 * @param {import('../components/RideMap/SvgMapRenderer').MapRendererProps} props
 */
export function NativeMapRenderer(props) {
  const [isReady, setIsReady] = useState(false);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (isReady) {
      return undefined;
    }
    const timer = setTimeout(() => setHasTimedOut(true), READY_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isReady]);

  // Without tiles, iOS would show and request Apple's own map instead of a plain background.
  if (hasTimedOut || !props.tileUrlTemplate) {
    return <SvgMapRenderer {...props} />;
  }
  return <TiledMap {...props} isReady={isReady} onReady={() => setIsReady(true)} />;
}

function TiledMap({
  viewport,
  lines,
  markers,
  circles,
  cursor,
  tileUrlTemplate,
  isInteractive,
  isReady,
  onReady,
  onViewportChange,
  onPress,
}) {
  const { tileSource } = useServices();
  const mapRef = useRef(null);
  const reportedCenter = useRef(null);
  const [initialRegion] = useState(() => toRegion(viewport));

  // A viewport that the map itself reported is not sent back, which would interrupt a gesture.
  useEffect(() => {
    if (isReady && viewport.center !== reportedCenter.current) {
      mapRef.current.animateToRegion(toRegion(viewport), MOVE_DURATION_MS);
    }
  }, [isReady, viewport]);

  function handleRegionChange(region) {
    if (isReady && isInteractive) {
      const nextViewport = toViewport(region, viewport);
      reportedCenter.current = nextViewport.center;
      onViewportChange(nextViewport);
    }
  }

  return (
    <View style={[StyleSheet.absoluteFill, !isInteractive && !onPress && styles.static]}>
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={initialRegion}
        // Android hides its base map by `mapType`, iOS by the tiles' `shouldReplaceMapContent`.
        mapType={Platform.OS === 'android' ? 'none' : 'standard'}
        userInterfaceStyle="dark"
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={onReady}
        onRegionChangeComplete={handleRegionChange}
        onPress={event => onPress?.(toPosition(event.nativeEvent.coordinate))}
      >
        <UrlTile
          urlTemplate={tileUrlTemplate}
          tileSize={TILE_SIZE}
          tileCachePath={tileSource.cacheDirectory}
          tileCacheMaxAge={TILE_MAX_AGE_S}
          shouldReplaceMapContent
          zIndex={Z_INDEXES.tiles}
        />
        {circles.map(circle => (
          <Circle
            key={circle.id}
            center={toCoordinate(circle)}
            radius={circle.radiusM}
            fillColor={addAlpha(circle.color, 0.18)}
            strokeColor={circle.color}
            strokeWidth={2}
            zIndex={Z_INDEXES.circles}
          />
        ))}
        <Polylines lines={lines} firstZIndex={Z_INDEXES.lines} />
        {markers.map(marker => (
          <ViewMarker key={getAppearanceKey(marker)} position={marker} zIndex={Z_INDEXES.markers}>
            <MarkerGraphic marker={marker} />
          </ViewMarker>
        ))}
        {cursor && <CursorMarker cursor={cursor} zIndex={Z_INDEXES.cursor} />}
      </MapView>
    </View>
  );
}

function getAppearanceKey({ id, color, label, labelBox }) {
  return [id, color, label, labelBox?.x.toFixed(0), labelBox?.y.toFixed(0)].join('/');
}

const styles = StyleSheet.create({
  static: { pointerEvents: 'none' },
});
