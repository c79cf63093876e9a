import { Group, LinearGradient, Path, Rect } from '@shopify/react-native-skia';
import { useDerivedValue } from 'react-native-reanimated';
import { sceneColors } from '../../theme/bikeColors';
import {
  buildMarkingsPath,
  buildRidgePath,
  buildRoadPath,
  FAR_RIDGE_HEIGHTS,
  HORIZON_Y,
  NEAR_RIDGE_HEIGHTS,
  RIDGE_PERIOD,
  STAGE,
} from './sceneGeometry';

const FAR_RIDGE_PATH = buildRidgePath(FAR_RIDGE_HEIGHTS);
const NEAR_RIDGE_PATH = buildRidgePath(NEAR_RIDGE_HEIGHTS);
// A wide canvas shows more than the stage's width.
const BACKDROP = { x: -STAGE.width, width: 3 * STAGE.width };
const SKY_AXIS = { start: { x: 0, y: 0 }, end: { x: 0, y: HORIZON_Y } };
const GROUND_AXIS = { start: { x: 0, y: HORIZON_Y }, end: { x: 0, y: STAGE.height } };

/** Sky, ridges that pass as the heading changes, and the road ahead. */
export function Scenery({ frame }) {
  const roadPath = useDerivedValue(() => buildRoadPath(frame.value));
  const markingsPath = useDerivedValue(() => buildMarkingsPath(frame.value));
  const ridgeTransform = useDerivedValue(() => {
    const turns = frame.value.headingDeg / 360;
    return [{ translateX: BACKDROP.x - (turns - Math.floor(turns)) * RIDGE_PERIOD }];
  });

  return (
    <>
      <Rect {...BACKDROP} y={0} height={HORIZON_Y}>
        <LinearGradient {...SKY_AXIS} colors={sceneColors.sky} />
      </Rect>
      <Group transform={ridgeTransform}>
        <Path path={FAR_RIDGE_PATH} color={sceneColors.farRidge} />
        <Path path={NEAR_RIDGE_PATH} color={sceneColors.nearRidge} />
      </Group>
      <Rect {...BACKDROP} y={HORIZON_Y} height={STAGE.height - HORIZON_Y}>
        <LinearGradient {...GROUND_AXIS} colors={sceneColors.ground} />
      </Rect>
      <Path path={roadPath}>
        <LinearGradient {...GROUND_AXIS} colors={sceneColors.road} positions={[0, 0.55, 1]} />
      </Path>
      <Path path={markingsPath} opacity={0.55}>
        <LinearGradient {...GROUND_AXIS} colors={sceneColors.marking} positions={[0, 0.3, 0.8]} />
      </Path>
    </>
  );
}
