import { G } from 'react-native-svg';
import { BIKE_LAYERS, HIP_HEIGHT, TIRE_PROFILE_RADIUS } from './bikeShapes';
import { SvgShape } from './SvgShape';

/** The bike at `leanDeg` (right positive), standing on the point (`x`, `y`) of the parent Svg. */
export function SvgBike({ x, y, scale, leanDeg = 0, opacity = 1 }) {
  return (
    <G
      opacity={opacity}
      transform={`translate(${x} ${y}) scale(${scale}) rotate(${leanDeg} 0 ${-TIRE_PROFILE_RADIUS})`}
    >
      {BIKE_LAYERS.map(({ name, shapes, shift, tilt }) => (
        <G
          key={name}
          transform={`translate(${shift * leanDeg} 0) rotate(${tilt * leanDeg} 0 ${-HIP_HEIGHT})`}
        >
          {shapes.map(shape => (
            <SvgShape key={shape.path} {...shape} />
          ))}
        </G>
      ))}
    </G>
  );
}
