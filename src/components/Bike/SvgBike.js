import { useId } from 'react';
import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { BIKE_LAYERS, HIP_HEIGHT, TIRE_PROFILE_RADIUS } from './bikeShapes';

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
            <Shape key={shape.path} {...shape} />
          ))}
        </G>
      ))}
    </G>
  );
}

function Shape({ path, fill = 'none', axis, stroke, width, isWhole }) {
  const gradientId = useId();
  const pathProps = {
    d: path,
    fill: axis ? `url(#${gradientId})` : fill,
    stroke,
    strokeWidth: width,
    strokeLinecap: 'round',
  };
  return (
    <>
      {axis && (
        <Defs>
          <LinearGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            x1={axis[0]}
            y1={axis[1]}
            x2={axis[2]}
            y2={axis[3]}
          >
            <Stop offset="0" stopColor={fill[0]} />
            <Stop offset="1" stopColor={fill[1]} />
          </LinearGradient>
        </Defs>
      )}
      <Path {...pathProps} />
      {!isWhole && <Path {...pathProps} transform="scale(-1 1)" />}
    </>
  );
}
