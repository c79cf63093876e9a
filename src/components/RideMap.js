import Maximize from 'lucide-react-native/icons/maximize-2';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../data/ServicesContext';
import { getCircleBounds } from '../geo/geodesy';
import { fitViewport, zoomViewport } from '../geo/viewport';
import { mapColors } from '../theme/colors';
import { TOUCH_TARGET_SIZE } from '../theme/dimensions';
import { ThemeProvider } from '../theme/ThemeProvider';
import { IconButton } from './IconButton';
import { Attribution } from './RideMap/Attribution';
import { buildLines } from './RideMap/buildLines';
import { LeanLegend } from './RideMap/LeanLegend';
import { placeLabels } from './RideMap/placeLabels';
import { ScaleBar } from './RideMap/ScaleBar';
import { SvgMapRenderer } from './RideMap/SvgMapRenderer';
import { useLayoutSize } from './useLayoutSize';

const NONE = [];
const PADDING = { top: 32, right: 32, bottom: 44, left: 32 };
const BUTTON_INSET = 14;
const BUTTON_GAP = 8;

/**
 * The app's map. Memoise the lists: a new `fitPositions`, or new content without it, resets the view.
 * @param {object} props
 * @param {{points: object[], color?: string, width?: number, isMuted?: boolean}[]} [props.tracks]
 *   Without `color`, a track is coloured by each point's `leanDeg`.
 * @param {{id: string, lat: number, lon: number, color?: string, label?: string}[]} [props.markers]
 * @param {{id: string, lat: number, lon: number, radiusM: number, color: string}[]} [props.circles]
 * @param {object} [props.cursor] A Reanimated shared value that holds a position or null.
 * @param {object[]} [props.fitPositions] What to frame; by default, everything drawn.
 * @param {boolean} [props.hasTiles] False for a simulated road, which must request no tile.
 * @param {(position: object, viewport: object) => void} [props.onPress]
 * @param {() => void} [props.onExpand] Adds a button that opens the full map.
 */
export const RideMap = memo(function RideMap({
  tracks = NONE,
  markers = NONE,
  circles = NONE,
  cursor,
  fitPositions,
  padding = PADDING,
  trackWidth = 4,
  hasTiles = true,
  hasLegend = false,
  isInteractive = false,
  onPress,
  onExpand,
  accessibilityLabel,
  style,
}) {
  const { t } = useTranslation();
  const { components, tileSource } = useServices();
  const [size, handleLayout] = useLayoutSize();
  const lines = useMemo(() => buildLines(tracks, trackWidth), [tracks, trackWidth]);
  const trackPoints = useMemo(() => tracks.flatMap(track => track.points), [tracks]);
  const framedPositions = useMemo(
    () =>
      fitPositions ?? [
        ...trackPoints,
        ...markers,
        ...circles.flatMap(circle => getCircleBounds(circle, circle.radiusM)),
      ],
    [fitPositions, trackPoints, markers, circles],
  );
  const [viewport, setViewport] = useViewport(framedPositions, size, padding);
  const buttonCount = (onExpand ? 1 : 0) + (isInteractive ? 2 : 0);
  const placedMarkers = useMemo(
    () =>
      viewport &&
      placeLabels(markers, trackPoints, viewport, listButtonBoxes(buttonCount, viewport)),
    [markers, trackPoints, viewport, buttonCount],
  );
  const Renderer = (hasTiles && components.MapRenderer) || SvgMapRenderer;
  const tileUrlTemplate = hasTiles ? tileSource.urlTemplate : null;

  return (
    <ThemeProvider isAlwaysDark>
      <View onLayout={handleLayout} style={[styles.map, style]}>
        <View
          accessible
          role="img"
          accessibilityLabel={accessibilityLabel}
          style={StyleSheet.absoluteFill}
        >
          {viewport && (
            <Renderer
              viewport={viewport}
              lines={lines}
              markers={placedMarkers}
              circles={circles}
              cursor={cursor}
              tileUrlTemplate={tileUrlTemplate}
              isInteractive={isInteractive}
              onViewportChange={setViewport}
              onPress={onPress && (position => onPress(position, viewport))}
            />
          )}
        </View>
        <View style={styles.footer}>
          <View style={styles.keys}>
            {hasLegend && <LeanLegend />}
            {viewport && <ScaleBar viewport={viewport} />}
          </View>
          {tileUrlTemplate && <Attribution />}
        </View>
        <View style={styles.buttons}>
          {onExpand && (
            <IconButton icon={Maximize} label={t('common.map.open')} onPress={onExpand} />
          )}
          {isInteractive && viewport && (
            <>
              <IconButton
                icon={Plus}
                label={t('common.map.zoomIn')}
                onPress={() => setViewport(zoomViewport(viewport, 2))}
              />
              <IconButton
                icon={Minus}
                label={t('common.map.zoomOut')}
                onPress={() => setViewport(zoomViewport(viewport, 0.5))}
              />
            </>
          )}
        </View>
      </View>
    </ThemeProvider>
  );
});

/** The fitted viewport until the rider moves it, and again whenever `positions` changes. */
function useViewport(positions, size, { top, right, bottom, left }) {
  const [moved, setMoved] = useState(null);
  const viewport = useMemo(() => {
    if (!size) {
      return null;
    }
    return moved?.positions === positions
      ? { ...moved.viewport, ...size }
      : fitViewport(positions, size, { top, right, bottom, left });
  }, [moved, positions, size, top, right, bottom, left]);
  return [viewport, nextViewport => setMoved({ positions, viewport: nextViewport })];
}

function listButtonBoxes(buttonCount, viewport) {
  return Array.from({ length: buttonCount }, (_, index) => ({
    x: viewport.width - BUTTON_INSET - TOUCH_TARGET_SIZE,
    y: BUTTON_INSET + index * (TOUCH_TARGET_SIZE + BUTTON_GAP),
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
  }));
}

const styles = StyleSheet.create({
  map: { backgroundColor: mapColors.background, overflow: 'hidden' },
  footer: {
    position: 'absolute',
    left: 20,
    right: 20,
    bottom: 10,
    gap: 4,
    pointerEvents: 'box-none',
  },
  keys: { flexDirection: 'row', alignItems: 'flex-end', pointerEvents: 'none' },
  buttons: { position: 'absolute', top: BUTTON_INSET, right: BUTTON_INSET, gap: BUTTON_GAP },
});
