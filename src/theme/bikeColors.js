/** A pair is a gradient, from the lit side to the shaded side. */
export const bikeColors = {
  paint: ['#5B80FF', '#1F3FB5'],
  shadedPaint: ['#274DD3', '#14235E'],
  stripe: '#3560F0',
  jacket: ['#F7F9FF', '#AEB6CC'],
  sleeve: ['#DDE2F0', '#8C95AE'],
  helmet: ['#FFFFFF', '#B9C1D6'],
  leather: ['#4B5268', '#272B38'],
  rubber: ['#4C5160', '#1E2028'],
  metal: ['#C4CAD9', '#5E6578'],
  plastic: '#15171D',
  trim: '#6B7388',
  glass: ['#A9BCFF', '#3A4668'],
  plate: '#E4E8F2',
  indicator: '#F59E0B',
  tailLight: '#C73A36',
  brakeLight: '#FF5E57',
  brakeLightCore: '#FFE3E0',
};

export const sceneColors = {
  sky: ['#111216', '#1A2447'],
  farRidge: '#283768',
  nearRidge: '#151C33',
  ground: ['#141A2B', '#111216'],
  road: ['#232A40', '#30374D', '#111216'],
  marking: ['#8E9AC0', '#DDE2F0', '#DDE2F000'],
  shadow: '#000000',
};
