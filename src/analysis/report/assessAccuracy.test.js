import { buildAnalysisSeries } from '../../../test/buildAnalysisSeries';
import { assessAccuracy } from './assessAccuracy';

const CORNERS = [{ startT: 5000, endT: 25000 }];
const HEALTHY_BLOCK = {
  source: {
    hasMotion: true,
    hasGnss: true,
    isForcePlausible: true,
    speedMps: 30,
    leanRad: 0,
    leanRate: 0,
  },
  isMeasured: true,
  forwardNoise: 0,
  rollNoise: 0,
};

/** A steady turn whose kinematic lean is 30°. */
function assessTurn({ leanDeg, confidence = 1, block = HEALTHY_BLOCK }) {
  const { series, heading } = buildAnalysisSeries({ lean: [[0, 30]] });
  series.leanDeg.fill(leanDeg);
  return assessAccuracy(
    series,
    { heading, blocks: new Array(31).fill(block) },
    CORNERS,
    confidence,
  );
}

test.each([
  [34.5, 100],
  [35.5, 0],
])('counts a lean of %d° against a kinematic 30° as %i%% agreement', (leanDeg, agreementPct) => {
  const { accuracy } = assessTurn({ leanDeg });

  expect(accuracy.agreementPct).toBe(agreementPct);
  expect(accuracy.meanDiffDeg).toBeCloseTo(leanDeg - 30, 1);
});

test('does not lower the score for a ratio that tire width explains', () => {
  const { accuracy, accuracyScore } = assessTurn({ leanDeg: 36 });

  expect(accuracy.leanRatio).toBeCloseTo(1.2);
  expect(accuracyScore).toBe(100);
});

test.each([
  ['a ratio that no tire explains', { leanDeg: 50 }],
  ['a poor calibration', { leanDeg: 30, confidence: 0.3 }],
  ['heavy vibration', { leanDeg: 30, block: { ...HEALTHY_BLOCK, rollNoise: 0.04 ** 2 } }],
])('lowers the score for %s', (_, conditions) => {
  expect(assessTurn(conditions).accuracyScore).toBeLessThan(70);
});
