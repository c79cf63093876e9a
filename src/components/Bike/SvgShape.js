import { memo, useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

/** One shape in the format of bikeShapes.js, inside an Svg. */
export const SvgShape = memo(function SvgShape({
  path,
  fill = 'none',
  axis,
  stroke,
  width,
  isWhole,
}) {
  const gradientId = useId();
  const pathProps = {
    d: path,
    fill: axis ? `url(#${gradientId})` : fill,
    stroke,
    strokeWidth: width,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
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
});
