import { BlurMask, Group, LinearGradient, Oval, Path } from '@shopify/react-native-skia';
import { useDerivedValue } from 'react-native-reanimated';
import {
  BIKE_HEIGHT,
  BIKE_LAYERS,
  BRAKE_LIGHT_PATH,
  HIP_HEIGHT,
  TIRE_PROFILE_RADIUS,
} from '../../components/Bike/bikeShapes';
import { RADIANS_PER_DEGREE } from '../../geo/geodesy';
import { bikeColors, sceneColors } from '../../theme/bikeColors';
import { BIKE_POSITION } from './sceneGeometry';

const PLACEMENT = [
  { translateX: BIKE_POSITION.x },
  { translateY: BIKE_POSITION.y },
  { scale: BIKE_POSITION.scale },
];
const MIRROR = [{ scaleX: -1 }];

export function SkiaBike({ frame }) {
  const leanTransform = useDerivedValue(() => [
    { rotate: frame.value.leanDeg * RADIANS_PER_DEGREE },
  ]);
  const brakeOpacity = useDerivedValue(() => frame.value.braking);
  const shadowRect = useDerivedValue(() => {
    const reach = 0.7 * BIKE_HEIGHT * Math.sin(frame.value.leanDeg * RADIANS_PER_DEGREE);
    return { x: Math.min(0, reach) - 26, y: -7, width: Math.abs(reach) + 52, height: 12 };
  });

  return (
    <Group transform={PLACEMENT}>
      <Oval rect={shadowRect} color={sceneColors.shadow} opacity={0.55}>
        <BlurMask blur={4} />
      </Oval>
      <Group origin={{ x: 0, y: -TIRE_PROFILE_RADIUS }} transform={leanTransform}>
        {BIKE_LAYERS.map(layer => (
          <Layer key={layer.name} frame={frame} {...layer} />
        ))}
        <Group opacity={brakeOpacity}>
          <Path
            path={BRAKE_LIGHT_PATH}
            color={bikeColors.brakeLight}
            style="stroke"
            strokeWidth={12}
          >
            <BlurMask blur={9} />
          </Path>
          <Path
            path={BRAKE_LIGHT_PATH}
            color={bikeColors.brakeLight}
            style="stroke"
            strokeWidth={2.5}
          />
          <Path path={BRAKE_LIGHT_PATH} color={bikeColors.brakeLightCore} />
        </Group>
      </Group>
    </Group>
  );
}

function Layer({ frame, shapes, shift, tilt }) {
  const transform = useDerivedValue(() => [
    { translateX: shift * frame.value.leanDeg },
    { rotate: tilt * frame.value.leanDeg * RADIANS_PER_DEGREE },
  ]);
  return (
    <Group origin={{ x: 0, y: -HIP_HEIGHT }} transform={transform}>
      {shapes.map(shape => (
        <Group key={shape.path}>
          <Shape {...shape} />
          {!shape.isWhole && (
            <Group transform={MIRROR}>
              <Shape {...shape} />
            </Group>
          )}
        </Group>
      ))}
    </Group>
  );
}

function Shape({ path, fill, axis, stroke, width }) {
  if (stroke) {
    return <Path path={path} color={stroke} style="stroke" strokeWidth={width} strokeCap="round" />;
  }
  if (!axis) {
    return <Path path={path} color={fill} />;
  }
  return (
    <Path path={path}>
      <LinearGradient
        start={{ x: axis[0], y: axis[1] }}
        end={{ x: axis[2], y: axis[3] }}
        colors={fill}
      />
    </Path>
  );
}
