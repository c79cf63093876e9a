import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { darkColors, leanBandColors, mapColors, metricColors } from '../../theme/colors';

const SIZE = 80;
const WHITE = mapColors.marker;
const STEEL = leanBandColors[0];
const LINE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };

function MountDrawing() {
  return (
    <>
      <Path d="M-2 52 18 55l9 9h26l9-9 20-3" {...LINE} stroke={STEEL} strokeWidth={5} />
      <Path
        d="M-2 52 11 54M82 52l-13 2"
        {...LINE}
        stroke={darkColors.secondaryText}
        strokeWidth={9}
      />
      <Rect x={36} y={48} width={8} height={16} fill={STEEL} />
      <Rect x={33} y={59} width={14} height={10} rx={3} fill={darkColors.accentText} />
      <Rect x={28} y={10} width={24} height={42} rx={5} fill={WHITE} />
      <Rect x={30.5} y={12.5} width={19} height={37} rx={3} fill={darkColors.accent} />
      <Path d="M35 43c12-2 12-8 5-11s-6-9 5-12" {...LINE} stroke={WHITE} strokeWidth={2} />
      <Path d="M27 26v11M53 26v11" {...LINE} stroke={darkColors.accentText} strokeWidth={5} />
    </>
  );
}

function StraightRoadDrawing() {
  return (
    <>
      <Path d="M0 26 14 14l10 8 10-6 14 10 14-14 18 14Z" fill={mapColors.grid} />
      <Path d="M37 26h6l27 54H10Z" fill={darkColors.control} />
      <Path d="M37 26 12 76M43 26l25 50" {...LINE} stroke={STEEL} strokeWidth={1.5} />
      <Path d="M40 42V29m-4 5 4-5 4 5" {...LINE} stroke={leanBandColors[2]} strokeWidth={2.5} />
      <Rect x={37} y={66} width={6} height={11} rx={3} fill={STEEL} />
      <Path d="M30 59l5-3h10l5 3" {...LINE} stroke={WHITE} strokeWidth={3} />
      <Rect x={34.5} y={54} width={11} height={11} rx={4} fill={WHITE} />
      <Rect x={34} y={62} width={12} height={7} rx={3} fill={darkColors.accent} />
      <Path d="M38 65.5h4" {...LINE} stroke={metricColors.braking} strokeWidth={2} />
      <Circle cx={40} cy={50} r={4} fill={WHITE} />
    </>
  );
}

function VibrationDrawing() {
  return (
    <>
      <G transform="rotate(8 40 40)">
        <Rect x={25} y={14} width={30} height={52} rx={6} fill={WHITE} />
        <Rect x={28} y={17} width={13} height={22} rx={6} fill={darkColors.control} />
        <Circle cx={34.5} cy={23} r={3.5} fill={darkColors.accentText} />
        <Circle cx={34.5} cy={33} r={3.5} fill={darkColors.accentText} />
      </G>
      <Path
        d="m16 24-5 6 5 6-5 6 5 6-5 6M69 26l-5 6 5 6-5 6 5 6-5 6"
        {...LINE}
        stroke={metricColors.throttle}
        strokeWidth={2.5}
      />
    </>
  );
}

function BatteryDrawing() {
  return (
    <>
      <Rect
        x={17}
        y={17}
        width={43}
        height={24}
        rx={6}
        {...LINE}
        stroke={WHITE}
        strokeWidth={2.5}
      />
      <Path d="M64.5 26v6" {...LINE} stroke={WHITE} strokeWidth={3} />
      <Rect x={21} y={21} width={30} height={16} rx={3} fill={metricColors.speed} />
      <Rect x={25} y={50} width={30} height={17} rx={8.5} fill={STEEL} />
      <Circle cx={33.5} cy={58.5} r={6} fill={WHITE} />
    </>
  );
}

const DRAWINGS = {
  mount: MountDrawing,
  straight: StraightRoadDrawing,
  vibration: VibrationDrawing,
  battery: BatteryDrawing,
};

const frameStyle = { borderRadius: 18, overflow: 'hidden', backgroundColor: mapColors.background };

export function TipIllustration({ tipKey }) {
  const Drawing = DRAWINGS[tipKey];
  return (
    <View aria-hidden style={frameStyle}>
      <Svg width={SIZE} height={SIZE}>
        <Drawing />
      </Svg>
    </View>
  );
}
