import { StyleSheet, View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useId } from 'react';
import { darkColors, leanBandColors, mapColors } from '../theme/colors';
import { radii } from '../theme/dimensions';
import { useTheme } from '../theme/ThemeProvider';

const WIDTH = 240;
const HEIGHT = 168;
const FAR_RIDGE = 'M0 84 34 50l20 16 38-42 30 32 16-12 30 30 28-26 44 40v80H0Z';
const SNOW_CAP = 'm92 24 15 16-9-2-6 7-6-8-10 4.7Z';
const NEAR_RIDGE = 'M0 112c30-8 58-40 112-44s88 22 128 34v66H0Z';
const ROAD =
  'M28 184c20-26 80-26 140-32 30-3 30-24 0-25l-88-4c-24-1-24-18 0-20l66-6c18-2 17-13 0-15l-22-3c-8-1-9-6-2-9';
const HAIRPINS = [
  'M160 152.8 168 152c30-3 30-24 0-25l-8-.4',
  'M88 123.4 80 123c-24-1-24-18 0-20l8-.7',
  'M140 97.5 146 97c18-2 17-13 0-15l-6-.8',
];
const HAIRPIN_COLORS = [leanBandColors[3], leanBandColors[2], leanBandColors[1]];

/** A mountain pass at night, with an optional badge that holds a lucide `icon`. */
export function RoadIllustration({ icon: Icon }) {
  const { colors } = useTheme();
  const id = useId();
  const stroke = { fill: 'none', strokeLinecap: 'round' };

  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Defs>
          <LinearGradient id={`${id}sky`} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={darkColors.accent} />
            <Stop offset="0.6" stopColor={darkColors.accentText} />
          </LinearGradient>
          <ClipPath id={`${id}frame`}>
            <Rect width={WIDTH} height={HEIGHT} rx={radii.hero} />
          </ClipPath>
        </Defs>
        <G clipPath={`url(#${id}frame)`}>
          <Rect width={WIDTH} height={HEIGHT} fill={`url(#${id}sky)`} />
          <Circle cx={176} cy={36} r={13} fill={mapColors.marker} opacity={0.9} />
          <Path d={FAR_RIDGE} fill={mapColors.grid} />
          <Path d={SNOW_CAP} fill={mapColors.marker} opacity={0.9} />
          <Path d={NEAR_RIDGE} fill={mapColors.background} />
          <Path d={ROAD} {...stroke} stroke={mapColors.grid} strokeWidth={11} />
          <Path d={ROAD} {...stroke} stroke={leanBandColors[0]} strokeWidth={3.5} />
          {HAIRPINS.map((path, index) => (
            <Path key={path} d={path} {...stroke} stroke={HAIRPIN_COLORS[index]} strokeWidth={4} />
          ))}
        </G>
      </Svg>
      {Icon && (
        <View
          style={[styles.badge, { backgroundColor: colors.accent, borderColor: colors.background }]}
        >
          <Icon size={26} color={colors.onAccent} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { width: WIDTH, height: HEIGHT },
  badge: {
    position: 'absolute',
    right: -12,
    bottom: -12,
    width: 64,
    height: 64,
    borderRadius: radii.pill,
    borderWidth: 5,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
