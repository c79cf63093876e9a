import { bikeColors } from '../../theme/bikeColors';
import { tireColors as colors } from '../../theme/tireColors';

/*
 * The right half of a tire's section on its rim, crown up, in the shape format of bikeShapes.js.
 * The origin is the centre of the tread's arc, whose angle from the top equals the lean.
 */

export const TREAD_OUTER_RADIUS = 142;
export const TREAD_INNER_RADIUS = 127;

export const TIRE_SHAPES = [
  {
    path: 'M-1-136A136 136 0 0 1 119-69L124-70C131-56 130-40 123-22 116-4 102 8 96 22V40H-1Z',
    fill: colors.carcass,
    axis: [0, -130, 0, 50],
  },
  {
    path: 'M-1-108A108 108 0 0 1 94-54C110-30 82-4 76 20V44L40 46 28 58H-1Z',
    fill: colors.cavity,
    axis: [0, -100, 0, 50],
  },
  { path: 'M0-121.5A121.5 121.5 0 0 1 102-66', stroke: colors.belt, width: 1.6 },
  {
    path: 'M0-115A115 115 0 0 1 101-57C121-28 88 0 81 22V32C81 39 91 39 91 32 91 14 100 2 107-10',
    stroke: colors.ply,
    width: 1.4,
  },
  { path: 'M84.2 28h.1m3.5 0h.1m-3.7 3.8h.1m3.5 0h.1', stroke: colors.bead, width: 3 },
  {
    path: 'M-1 54H26L38 41 96 40V22Q96 14 105 14 108 17 105 20 103 20 103 24V41Q103 48 96 48L42 49 30 62 15 64Q9 66 9 80H-1Z',
    fill: bikeColors.metal,
    axis: [0, 20, 0, 80],
  },
];
