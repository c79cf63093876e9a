import { addRow, createMoments, solveRegression } from './leastSquares';

test('gives the coefficients, the residual sum and the variance factor of a line', () => {
  const moments = createMoments(3);
  [1, 3, 2, 6].forEach((value, index) => addRow(moments, [1, index + 1, value], 1));

  const matrix = solveRegression(moments, [0, 0]);

  // The residuals of 1.4·t − 0.5 are 0.1, 0.7, −1.7 and 0.9, and Σ(t − 2.5)² is 5.
  expect([matrix[0][2], matrix[1][2], matrix[2][2], -matrix[1][1]]).toEqual(
    [-0.5, 1.4, 4.2, 1 / 5].map(value => expect.closeTo(value, 9)),
  );
});

test('shrinks the coefficient of a regressor that never varies to 0', () => {
  const moments = createMoments(3);
  addRow(moments, [1, 0, 5], 1);

  expect(solveRegression(moments, [0, 1])[1][2]).toBeCloseTo(0);
});
