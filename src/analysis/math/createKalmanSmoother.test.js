import { createKalmanSmoother } from './createKalmanSmoother';

/** The state is [position, velocity], and a step is its duration. There is no process noise. */
const MODEL = {
  dynamicCount: 1,
  transformRows(durationS, rows, rowCount) {
    rows.slice(0, rowCount).forEach(row => (row[0] += durationS * row[1]));
  },
  transformAdjoint(durationS, adjoint) {
    adjoint[1] += durationS * adjoint[0];
  },
  addNoise() {},
};

test('weights several measurements of one step by their inverse variances', () => {
  const state = [0, 0];
  const smoother = createKalmanSmoother(state, [1e6, 0], 1, MODEL);
  smoother.predict(0);

  smoother.update([0, 1], 1 - state[0], 1);
  smoother.update([0, 1], 2 - state[0], 0.5);
  smoother.update([0, 1], 3 - state[0], 1);

  expect(state[0]).toBeCloseTo((1 + 2 * 2 + 3) / 4, 4);
});

test('smooths a constant-velocity model to the least-squares line', () => {
  // The line through (1, 1), (2, 3), (3, 2) and (4, 6) is 1.4·t − 0.5.
  const state = [0, 0];
  const smoother = createKalmanSmoother(state, [1e6, 1e6], 1, MODEL);

  const predictions = [1, 3, 2, 6].map(measurement => {
    const prediction = (state[0] += state[1]);
    smoother.predict(1);
    smoother.update([0, 1], measurement - prediction, 4);
    return prediction;
  });
  const smoothed = Array.from(
    smoother.smooth(4),
    (correction, index) => predictions[index] + correction,
  );

  expect(smoothed).toEqual([0.9, 2.3, 3.7, 5.1].map(value => expect.closeTo(value, 3)));
});

test('bounds the effect of an outlier', () => {
  const state = [0, 0];
  const smoother = createKalmanSmoother(state, [1, 0], 1, MODEL);
  smoother.predict(0);

  smoother.update([0, 1], 1000, 1);

  expect(state[0]).toBeLessThan(2);
});
