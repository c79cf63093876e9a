import { bikeColors as colors } from '../../theme/bikeColors';

/*
 * A motorcycle and its rider seen from behind, as data, so that SVG and Skia draw the same picture.
 * The origin is the tire's contact patch and y points down. A shape is the right half, which is
 * drawn again mirrored, unless it has `isWhole`. It is filled with `fill`, or with a two-colour
 * `fill` along `axis` ([x1, y1, x2, y2]), or else stroked with `stroke` at `width`.
 */

export const BIKE_HEIGHT = 182;

/** The bike leans about the centre of the tire's profile, so the contact patch moves up its side. */
export const TIRE_PROFILE_RADIUS = 13;

export const BRAKE_LIGHT_PATH = 'M2-89.5 14.5-94 12-86.5 2-83.5ZM-2-89.5-14.5-94-12-86.5-2-83.5Z';

const front = [
  { path: 'M28-117 41-134', stroke: colors.trim, width: 2 },
  { path: 'M37-137C42-143 55-145 58-141 58-134 48-129 39-131Z', fill: colors.plastic },
  {
    path: 'M39.5-136.5C44-141 53-142.5 55.5-140 55-135.5 47-132 40.5-133Z',
    fill: colors.glass,
    axis: [54, -143, 42, -131],
  },
  {
    path: 'M-1-128 23-124C33-118 36-102 32-88L25-58 18-28-1-24Z',
    fill: colors.shadedPaint,
    axis: [30, -122, 14, -50],
  },
  { path: 'M-1-88 20-86 20-52 15-26-1-22Z', fill: colors.plastic },
  { path: 'M20-114 50-111', stroke: colors.trim, width: 3.5 },
];

const legs = [
  { path: 'M16-37 35-36', stroke: colors.trim, width: 2.5 },
  {
    path: 'M38-87C40-76 34-63 31-52H20C20-63 22-75 24-85Z',
    fill: colors.leather,
    axis: [38, -80, 20, -62],
  },
  {
    path: 'M19.5-56H31.5L32-43C33-37 31-33 26-33S19-37 19.5-42Z',
    fill: colors.jacket,
    axis: [31, -56, 19, -36],
  },
  { path: 'M19.3-41Q26-45 32.3-41C32.5-36 31-33 26-33S19-36 19.3-41Z', fill: colors.plastic },
  {
    path: 'M-1-110H18C28-106 37-97 39-87 40-81 36-77 31-78L15-87-1-88Z',
    fill: colors.leather,
    axis: [24, -108, 20, -80],
  },
  { path: 'M37-92C42-91 43-81 38.5-78 36-82 35.5-87 37-92Z', fill: colors.stripe },
];

const torso = [
  {
    path: 'M36-124 48-125C49-120 46-115 45-110H35Z',
    fill: colors.leather,
    axis: [48, -124, 36, -110],
  },
  { path: 'M34-112C34-118 46-118 46-112 46-106 34-106 34-112Z', fill: colors.plastic },
  {
    path: 'M17-151C28-152 33-146 37-139L47.5-127C50-122 45-117 39-119L20-132Z',
    fill: colors.sleeve,
    axis: [36, -146, 26, -124],
  },
  { path: 'M35.5-141.5 39.5-136 31-124.5 26-128Z', fill: colors.stripe },
  {
    path: 'M-1-155C8-155 19-153 25-148 28-138 22-124 18-113 17-109 18-106 19-103L-1-100Z',
    fill: colors.jacket,
    axis: [2, -140, 28, -132],
  },
  {
    path: 'M25.6-139C24-129 20-120 18-113 17-109 18-106 19-103L12-102C12-116 17-130 25.6-139Z',
    fill: colors.leather,
    axis: [24, -136, 12, -102],
  },
  { path: 'M-1-109Q10-109 17.6-111L19.5-102-1-99Z', fill: colors.leather, axis: [0, -116, 0, -99] },
];

const head = [
  {
    path: 'M-1-182C9-182 15.5-175 15.5-166 15.5-159 13-153 9-151H-1Z',
    fill: colors.helmet,
    axis: [1, -176, 17, -160],
  },
  { path: 'M-1-182Q2-182 4-181.5C5.5-174 5.5-167 4.5-161H-1Z', fill: colors.stripe },
  { path: 'M-1-163Q8-163 14-167L12.5-162Q7-159-1-159Z', fill: colors.plastic },
  { path: 'M-1-154Q7-154 12-156C11-153 10-151 8-150H-1Z', fill: colors.plastic },
  {
    path: 'M-1-152C6-152 9-148 9-143 8-135 4-126-1-120Z',
    fill: colors.paint,
    axis: [0, -148, 10, -134],
  },
];

const rear = [
  { path: 'M12-44 18-46V-27L12-23Z', fill: colors.metal, axis: [18, -46, 10, -26] },
  { path: 'M-1-64C8-64 13-58 13-50V-13C13-5 7 0-1 0Z', fill: colors.rubber, axis: [1, 0, 14, 0] },
  {
    path: 'M2.5-48Q8-50 11.5-55M2.5-37Q8-38 12-43M2.5-26Q8-27 12-32M2.5-15Q8-16 12-21M2.5-5Q7-6 11-10',
    stroke: colors.plastic,
    width: 1.3,
  },
  {
    path: 'M19-60 27-63 33-56 31-46 23-43 17.5-50Z',
    fill: colors.metal,
    axis: [22, -63, 29, -43],
    isWhole: true,
  },
  {
    path: 'M22-56.5 26.5-58.3 29.5-54.7 28.4-49.3 24-47.7 21.2-51.4Z',
    fill: colors.plastic,
    isWhole: true,
  },
  { path: 'M-1-84H11L5-66H-1Z', fill: colors.plastic },
  { path: 'M4-75 14-76', stroke: colors.trim, width: 1.5 },
  { path: 'M13-76.2 18-77', stroke: colors.indicator, width: 2.6 },
  { path: 'M-1-72H7.5Q9-72 9-70.5V-62.5Q9-61 7.5-61H-1Z', fill: colors.plate },
  {
    path: 'M-1-105C8-105 16-103 19.5-98L14.5-84 5-78H-1Z',
    fill: colors.paint,
    axis: [0, -106, 4, -80],
  },
  { path: 'M-1-91 16.5-96.5 13.2-85 3-81.5H-1Z', fill: colors.plastic },
  { path: BRAKE_LIGHT_PATH, fill: colors.tailLight, isWhole: true },
];

/**
 * Far to near. For each degree of lean, a layer moves `shift` sideways, which turns the bike into
 * the corner, and the rider's layers rotate `tilt` degrees more about the hips.
 */
export const BIKE_LAYERS = [
  { name: 'front', shapes: front, shift: 0.16, tilt: 0 },
  { name: 'legs', shapes: legs, shift: 0.08, tilt: 0 },
  { name: 'torso', shapes: torso, shift: 0.09, tilt: 0.14 },
  { name: 'head', shapes: head, shift: 0.1, tilt: 0.16 },
  { name: 'rear', shapes: rear, shift: 0, tilt: 0 },
];

export const HIP_HEIGHT = 104;
