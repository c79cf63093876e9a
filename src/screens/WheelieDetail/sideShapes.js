import { getArcPoint } from '../../components/leanArc';
import { bikeColors as colors } from '../../theme/bikeColors';

/*
 * The motorcycle and rider of bikeShapes.js seen from the right, in that file's shape format but
 * never mirrored. The origin is the rear contact patch, y points down, and a unit is about 1 cm.
 */

export const WHEEL_RADIUS = 31;
export const WHEELBASE = 140;

const SPOKE_ANGLES_DEG = [10, 82, 154, 226, 298];

function buildCirclePath(x, y, radius) {
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;
}

function buildWheel(x, { rimRadius, discRadius }) {
  const y = -WHEEL_RADIUS;
  const buildRing = radius => buildCirclePath(x, y, radius);
  const spokePath = SPOKE_ANGLES_DEG.flatMap(angleDeg => [angleDeg - 7, angleDeg + 7])
    .map(angleDeg => getArcPoint({ x, y, radius: rimRadius }, angleDeg))
    .map(end => `M${x} ${y}L${end.x} ${end.y}`)
    .join('');
  return [
    { path: spokePath, stroke: colors.leather[0], width: 1.7 },
    {
      path: buildRing((WHEEL_RADIUS + rimRadius) / 2),
      stroke: colors.plastic,
      width: WHEEL_RADIUS - rimRadius,
    },
    { path: buildRing(WHEEL_RADIUS - 1.1), stroke: colors.rubber[0], width: 2.2 },
    { path: buildRing(rimRadius), stroke: colors.paint[0], width: 1.6 },
    { path: buildRing(discRadius), stroke: colors.sleeve[1], width: 3.4 },
    { path: buildRing(4.5), fill: colors.plastic },
  ];
}

const chassis = [
  { path: 'M-18-95-6-89-26-80-35-67-37-69-29-83Z', fill: colors.leather[0] },
  { path: 'M-35-74-41-63', stroke: colors.plate, width: 2 },
  { path: 'M-27-82h-3', stroke: colors.indicator, width: 2.6 },
  { path: 'M-6-64Q17-69 31-50L26-47Q15-63-6-64Z', fill: colors.shadedPaint[0] },
  { path: 'M8-82 52-80 104-86 106-60 100-20H50L44-56Z', fill: colors.plastic },
  { path: 'M12-80 50-56', stroke: colors.leather[0], width: 3 },
  { path: 'M38-44 44-62', stroke: colors.indicator, width: 4 },
  { path: 'M-5-34 26-50 56-49V-36L28-33-4-27Z', fill: colors.metal, axis: [20, -56, 24, -26] },
  { path: 'M14-36 28-44 40-43 27-38Z', fill: colors.plastic },
  { path: buildCirclePath(0, -31, 2.4), fill: colors.plate },
  {
    path: 'M50-34C48-52 52-66 66-74L106-88V-74L74-60C64-54 62-46 61-34Z',
    fill: colors.leather,
    axis: [60, -76, 66, -30],
  },
  { path: buildCirclePath(73, -40, 9), fill: colors.leather, axis: [68, -50, 78, -30] },
  { path: buildCirclePath(73, -40, 5), stroke: colors.trim, width: 1 },
  { path: 'M54-18Q38-17 30-24', stroke: colors.trim, width: 5 },
  { path: 'M34-27 10-45 3-43 2-35 28-19Z', fill: colors.metal, axis: [20, -40, 12, -24] },
  { path: 'M10-45 3-43 2-35 6-32.5Z', fill: colors.plastic },
  { path: 'M140-31 128-58', stroke: colors.metal[0], width: 3.8 },
  { path: 'M131-51 112-94', stroke: colors.indicator, width: 5.2 },
  { path: 'M127-38Q125-31 128-24', stroke: colors.tailLight, width: 5 },
  { path: buildCirclePath(140, -31, 2.8), fill: colors.plate },
  {
    path: 'M116-56Q136-73 161-59Q146-62 138-57L135-45 128-48 126-57Z',
    fill: colors.paint,
    axis: [136, -68, 132, -42],
  },
];

const bodywork = [
  {
    path: 'M-31-103-6-101 16-90 54-83 50-72 22-74-4-85-28-97Z',
    fill: colors.paint,
    axis: [4, -100, -2, -76],
  },
  { path: 'M-24-99-4-95.5 18-83-4-91Z', fill: colors.plate },
  { path: 'M-31-103-28-97-21-93.5-25-100Z', fill: colors.brakeLight },
  { path: 'M-14-102-5-104 12-97 19-87 54-86V-81L18-82 8-93Z', fill: colors.plastic },
  {
    path: 'M52-83C58-96 66-104 78-104 90-104 100-99 106-92L102-80 70-72 52-73Z',
    fill: colors.paint,
    axis: [76, -104, 78, -70],
  },
  { path: 'M66-98Q78-104 96-97', stroke: colors.glass[0], width: 1.2 },
  {
    path: 'M122-100 119-117C131-115 142-105 149-94Z',
    fill: colors.glass,
    axis: [124, -120, 136, -88],
  },
  {
    path: 'M48-23 84-27 100-46 107-44C104-34 105-23 110-14L56-13Z',
    fill: colors.shadedPaint,
    axis: [84, -40, 82, -4],
  },
  {
    path: 'M121-102C132-102 143-99 150-94 158-88 164-82 167-76L148-72 126-70C114-63 107-52 105-38L84-27 88-50 78-66 104-82Q120-86 121-102Z',
    fill: colors.paint,
    axis: [124, -100, 104, -28],
  },
  {
    path: 'M146-75 124-81 91-65 96-53 90-37 101-51 99-62 124-74Z',
    fill: colors.jacket,
    axis: [130, -82, 92, -36],
  },
  { path: 'M119-70 104-61 105-53Q110-64 119-70Z', fill: colors.plastic },
  { path: 'M141-87 158-84 164-77.5 150-79Z', fill: colors.plastic },
  { path: 'M146-84.5 157-82 160-79', stroke: colors.helmet[0], width: 1.5 },
  { path: 'M58-17.5 100-20', stroke: colors.plate, width: 1.3 },
  { path: 'M134-98 129-106', stroke: colors.plastic, width: 1.8 },
  { path: 'M123-110Q131-112 135-107L125-104Z', fill: colors.plastic },
];

const legs = [
  { path: 'M36-40H50', stroke: colors.metal[0], width: 2.4 },
  {
    path: 'M79-76C77-68 62-60 51-52L42-60C48-68 56-75 64-81Z',
    fill: colors.leather,
    axis: [56, -76, 66, -56],
  },
  {
    path: 'M48-67 57-57 47-51 56-44C58-42 57-39.5 54-40L42-42 33-49C33-53 42-60 48-67Z',
    fill: colors.jacket,
    axis: [48, -66, 42, -36],
  },
  { path: 'M33.5-49 42-42 54.5-40', stroke: colors.plastic, width: 2.2 },
  { path: 'M48-65.5 55-57.5', stroke: colors.stripe, width: 2.6 },
  {
    path: 'M20-103C14-96 16-86 26-84L68-71C78-68 84-78 78-84 68-93 54-100 43-104Z',
    fill: colors.leather,
    axis: [50, -100, 44, -72],
  },
  { path: 'M30-96Q50-93 66-84L65-81Q48-88 30-96Z', fill: colors.plate },
  { path: 'M70-82C76-85 81-79 78-74 74-70 68-75 70-82Z', fill: colors.stripe },
];

const torso = [
  { path: 'M45-132C50-143 62-149 74-146L70-138Z', fill: colors.paint, axis: [56, -148, 62, -134] },
  { path: 'M74-143 86-139 82-129 70-132Z', fill: colors.plastic },
  {
    path: 'M19-101C26-119 44-136 66-142 78-144 86-134 83-123 76-113 58-109 46-98Q32-96 19-101Z',
    fill: colors.jacket,
    axis: [46, -134, 62, -102],
  },
  {
    path: 'M36-99C44-112 56-120 70-124L78-117C68-111 56-107 46-98Z',
    fill: colors.leather,
    axis: [52, -120, 60, -100],
  },
  { path: 'M20.5-104.5Q34-100 49-101L45-96Q31-95 18.5-100Z', fill: colors.leather[1] },
  {
    path: 'M65-134C68-142 79-141 82-133L89-114 105-104 101-96 82-104Q77-106 75-111Z',
    fill: colors.sleeve,
    axis: [84, -134, 78, -98],
  },
  { path: 'M68-127 83-131 85-125 70.5-121.5Z', fill: colors.stripe },
  { path: 'M76-109Q78-104 84-103L85-108Q80-113 76-109Z', fill: colors.leather[0] },
  {
    path: 'M100-108 107-103C114-104 118-99 115-94 111-91 106-93 103-96L96-98Z',
    fill: colors.leather,
    axis: [106, -106, 106, -90],
  },
  { path: 'M109-101Q113-101 114-97', stroke: colors.plate, width: 1.6 },
];

const head = [
  {
    path: 'M75-152C76-163 85-167 93-166 103-165 109-157 109-148L110-139 103-132 88-136C80-139 75-144 75-152Z',
    fill: colors.helmet,
    axis: [94, -164, 86, -132],
  },
  {
    path: 'M72-158 82-163C90-168 99-166 104-161 94-163 84-160 75.5-149L75.5-155Z',
    fill: colors.stripe,
  },
  { path: 'M90-152Q98-157 107.5-156L109.5-143.5Q98-142 91-147Z', fill: colors.plastic },
  {
    path: 'M97-152.5Q102-154 106-153.5L107-149Q101-149 97-152.5Z',
    fill: colors.glass,
    axis: [106, -154, 98, -147],
  },
  { path: 'M80-141.5 88-137 103-133', stroke: colors.stripe, width: 2 },
];

/** Far to near. */
export const SIDE_SHAPES = [
  ...buildWheel(0, { rimRadius: 21, discRadius: 9.5 }),
  ...buildWheel(WHEELBASE, { rimRadius: 22.5, discRadius: 14 }),
  ...chassis,
  ...bodywork,
  ...legs,
  ...torso,
  ...head,
];
