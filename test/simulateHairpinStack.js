import { simulateRide } from '../dev/simulator/simulateRide';
import { analyzeRecording } from '../src/analysis/analyzeRecording';

const HAIRPIN_COUNT = 6;
// A hairpin spans two radii, so hairpins of the same direction are four radii, 20 m, apart.
const HAIRPIN = { type: 'bend', radiusM: 5, angleDeg: 180, speedMps: 4.7, transitionM: 4 };
const LEG = { type: 'straight', speedMps: 14, lengthM: 160 };

const SECTIONS = [
  { type: 'stop', durationS: 5 },
  { type: 'straight', speedMps: 18, lengthM: 600 },
  { type: 'bend', direction: 'left', radiusM: 60, angleDeg: 90, speedMps: 14 },
  LEG,
  ...Array.from({ length: HAIRPIN_COUNT }, (_, index) => [
    { ...HAIRPIN, direction: index % 2 === 0 ? 'right' : 'left' },
    LEG,
  ]).flat(),
];

/** The analysed corners of a simulated ride through a bend and six stacked hairpins, in order. */
export async function simulateHairpinStack({ seed, gnssPositionErrorM }) {
  const scenario = { sections: SECTIONS, sampleRateHz: 25, seed, gnssPositionErrorM };
  return (await analyzeRecording(simulateRide(scenario).recording)).corners;
}
