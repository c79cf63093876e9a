/** Beyond this many standard deviations a measurement loses weight (Huber's rule). */
const OUTLIER_THRESHOLD = 2.5;

/**
 * Error-state Kalman filter with a modified Bryson-Frazier smoother, which inverts no matrix.
 *
 * Sparse matrices are flat lists: `[row, column, value, …]`, or `[column, value, …]` for one row.
 *
 * @param {number[]} state Corrected in place by `update`. The caller propagates it.
 * @param {number[]} variances Initial variances of the leading states; the others stay fixed.
 * @param {number} outputCount How many leading states `smooth` returns corrections for.
 */
export function createKalmanSmoother(state, variances, outputCount) {
  const size = variances.length;
  const covariance = variances.map((variance, row) =>
    variances.map((_, column) => (row === column ? variance : 0)),
  );
  const steps = [];

  /** Starts a step: P ← F·P·Fᵀ + Q. `transition` is F − I; `noise` is one triangle of Q. */
  function predict(transition, noise) {
    multiplyFromLeft(covariance, transition);
    transpose(covariance);
    multiplyFromLeft(covariance, transition);
    for (let entry = 0; entry < noise.length; entry += 3) {
      const row = noise[entry];
      const column = noise[entry + 1];
      covariance[column][row] = covariance[row][column] += noise[entry + 2];
    }
    const outputRows = [];
    for (let row = 0; row < outputCount; row++) {
      outputRows.push(covariance[row].slice());
    }
    steps.push({ transition, outputRows, updates: [] });
  }

  /** Applies one scalar measurement, with `innovation` taken against the current `state`. */
  function update(jacobian, innovation, variance) {
    const crossCovariance = new Array(size).fill(0);
    for (let entry = 0; entry < jacobian.length; entry += 2) {
      addScaledRow(crossCovariance, covariance[jacobian[entry]], jacobian[entry + 1]);
    }
    let innovationVariance = variance;
    for (let entry = 0; entry < jacobian.length; entry += 2) {
      innovationVariance += crossCovariance[jacobian[entry]] * jacobian[entry + 1];
    }
    const excess = Math.abs(innovation) / (OUTLIER_THRESHOLD * Math.sqrt(innovationVariance));
    const weight = 1 / (innovationVariance * Math.max(1, excess));
    for (let row = 0; row < size; row++) {
      const gain = crossCovariance[row] * weight;
      const values = covariance[row];
      state[row] += gain * innovation;
      for (let column = 0; column <= row; column++) {
        covariance[column][row] = values[column] -= gain * crossCovariance[column];
      }
    }
    steps[steps.length - 1].updates.push({ jacobian, innovation, crossCovariance, weight });
  }

  /**
   * Runs backwards over the pending steps and releases the first `stepCount` of them.
   *
   * @returns {number[][]} Per released step, what to add to the state predicted for its end.
   */
  function smooth(stepCount) {
    const corrections = new Array(stepCount);
    let adjoint = new Array(size).fill(0);
    for (let index = steps.length - 1; index >= 0; index--) {
      const { transition, outputRows, updates } = steps[index];
      for (let order = updates.length - 1; order >= 0; order--) {
        const { jacobian, innovation, crossCovariance, weight } = updates[order];
        const factor = weight * (innovation - dotRows(crossCovariance, adjoint));
        for (let entry = 0; entry < jacobian.length; entry += 2) {
          adjoint[jacobian[entry]] += jacobian[entry + 1] * factor;
        }
      }
      if (index < stepCount) {
        corrections[index] = outputRows.map(row => dotRows(row, adjoint));
      }
      const earlier = adjoint.slice();
      for (let entry = 0; entry < transition.length; entry += 3) {
        earlier[transition[entry + 1]] += transition[entry + 2] * adjoint[transition[entry]];
      }
      adjoint = earlier;
    }
    steps.splice(0, stepCount);
    return corrections;
  }

  return { predict, update, smooth };
}

/** matrix ← (I + sparse)·matrix. */
function multiplyFromLeft(matrix, sparse) {
  const original = matrix.slice();
  for (let entry = 0; entry < sparse.length; entry += 3) {
    const row = sparse[entry];
    if (matrix[row] === original[row]) {
      matrix[row] = original[row].slice();
    }
    addScaledRow(matrix[row], original[sparse[entry + 1]], sparse[entry + 2]);
  }
}

function transpose(matrix) {
  for (let row = 1; row < matrix.length; row++) {
    const values = matrix[row];
    for (let column = 0; column < row; column++) {
      const value = values[column];
      values[column] = matrix[column][row];
      matrix[column][row] = value;
    }
  }
}

function addScaledRow(target, source, factor) {
  for (let index = target.length - 1; index >= 0; index--) {
    target[index] += source[index] * factor;
  }
}

function dotRows(first, second) {
  let sum = 0;
  for (let index = first.length - 1; index >= 0; index--) {
    sum += first[index] * second[index];
  }
  return sum;
}
