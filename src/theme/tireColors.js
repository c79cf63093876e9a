/** A pair is a gradient, from the lit side to the shaded side. */
export const tireColors = {
  carcass: ['#383D4C', '#262A35'],
  cavity: ['#07080B', '#171A22'],
  unusedTread: '#4A5062',
  belt: '#7B849C',
  ply: '#565E73',
  bead: '#C4CAD9',
};
