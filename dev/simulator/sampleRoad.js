import { RADIANS_PER_DEGREE } from '../../src/geo/geodesy';
import { clamp, integrate, smoothSignal } from './signals';

const GRADE_SMOOTHING_RADIUS_M = 25;

/** Adds the yaw of a bend: its curvature is a trapezoid with ramps centred on the bend's ends. */
function addBend(curvature, { startM, lengthM, transitionM, radiusM, direction }) {
  const firstIndex = Math.max(0, Math.floor(startM - transitionM / 2));
  const lastIndex = Math.min(curvature.length - 1, Math.ceil(startM + lengthM + transitionM / 2));
  const peakCurvature = (direction === 'left' ? 1 : -1) / radiusM;
  const getRamp = offsetM => clamp(offsetM / Math.max(transitionM, 1) + 0.5, 0, 1);
  for (let index = firstIndex; index <= lastIndex; index++) {
    curvature[index] +=
      peakCurvature * (getRamp(index - startM) - getRamp(index - startM - lengthM));
  }
}

/**
 * Samples a road at every metre; an array index is a distance in metres. Yaw is counter-clockwise
 * from east, and curvature (1/m) is left positive.
 *
 * @param {object[]} sections Each with `lengthM`; a bend also with `radiusM` and `transitionM`.
 */
export function sampleRoad(sections, headingDeg) {
  let lengthM = 0;
  const locatedSections = sections.map(section => {
    const startM = lengthM;
    lengthM += section.lengthM;
    return { ...section, startM, startIndex: Math.round(startM), endIndex: Math.round(lengthM) };
  });
  const curvature = new Float64Array(Math.round(lengthM) + 1);
  const slopeRad = new Float64Array(curvature.length);
  for (const section of locatedSections.filter(({ type }) => type !== 'stop')) {
    slopeRad.fill(
      Math.atan((section.gradePct ?? 0) / 100),
      section.startIndex,
      section.endIndex + 1,
    );
    if (section.type === 'bend') {
      addBend(curvature, section);
    }
  }
  return {
    sections: locatedSections,
    curvature,
    yawRad: integrate(curvature, 1, (90 - headingDeg) * RADIANS_PER_DEGREE),
    slopeRad: smoothSignal(slopeRad, GRADE_SMOOTHING_RADIUS_M),
  };
}
