/** Beyond this many standard deviations a measurement loses weight (Huber's rule). */
const OUTLIER_THRESHOLD = 2.5;

/**
 * Error-state Kalman filter with a modified Bryson-Frazier smoother, which inverts no matrix.
 *
 * A matrix is an array of rows. A Jacobian is a flat list `[index, value, …]` of its non-zeros.
 *
 * @param {number[]} state Corrected in place by `update`. The caller propagates it.
 * @param {number[]} variances Initial variances of the leading states; the others stay fixed.
 * @param {number} outputCount How many leading states `smooth` returns corrections for.
 * @param {object} model For a step's transition F and noise Q, all in place: `transformRows(step,
 *   rows, rowCount)` applies F to each row, `transformAdjoint(step, vector)` applies Fᵀ, and
 *   `addNoise(step, matrix)` adds Q. F changes only the leading `dynamicCount` states.
 */
export function createKalmanSmoother(state, variances, outputCount, model) {
  const zeros = variances.map(() => 0);
  const steps = [];
  // The covariance is the predicted one. A step's updates are subtracted together, in `predict`.
  const covariance = variances.map((variance, row) =>
    zeros.map((_, column) => (row === column ? variance : 0)),
  );
  let updates = [];

  /** Starts a step: P ← F·P·Fᵀ + Q. */
  function predict(transition) {
    subtractUpdates(covariance, updates, zeros);
    model.transformRows(transition, covariance, covariance.length);
    transposeLeadingRows(covariance, model.dynamicCount);
    model.transformRows(transition, covariance, model.dynamicCount);
    model.addNoise(transition, covariance);
    const outputRows = [];
    for (let row = 0; row < outputCount; row++) {
      outputRows.push(covariance[row].slice());
    }
    updates = [];
    steps.push({ transition, outputRows, updates });
  }

  /**
   * Applies one scalar measurement, with `innovation` taken against the current `state`. The first
   * value of `jacobian` must be 1, and a step takes at most three measurements.
   */
  function update(jacobian, innovation, variance) {
    const crossCovariance = covariance[jacobian[0]].slice();
    for (let entry = jacobian.length - 2; entry > 0; entry -= 2) {
      addScaledRow(crossCovariance, covariance[jacobian[entry]], jacobian[entry + 1]);
    }
    for (let order = 0; order < updates.length; order++) {
      const earlier = updates[order];
      const overlap = multiplySparseRow(jacobian, earlier.crossCovariance);
      addScaledRow(crossCovariance, earlier.crossCovariance, -earlier.weight * overlap);
    }
    const innovationVariance = variance + multiplySparseRow(jacobian, crossCovariance);
    const excess = (innovation * innovation) / (OUTLIER_THRESHOLD ** 2 * innovationVariance);
    const weight = 1 / (excess > 1 ? innovationVariance * Math.sqrt(excess) : innovationVariance);
    addScaledRow(state, crossCovariance, weight * innovation);
    updates.push({ jacobian, innovation, crossCovariance, weight });
  }

  /**
   * Runs backwards over the pending steps and releases the first `stepCount` of them.
   *
   * @returns {Float64Array} Per released step, `outputCount` corrections to its predicted state.
   */
  function smooth(stepCount) {
    const corrections = new Float64Array(stepCount * outputCount);
    const adjoint = zeros.slice();
    for (let index = steps.length - 1; index >= 0; index--) {
      const step = steps[index];
      for (let order = step.updates.length - 1; order >= 0; order--) {
        const { jacobian, innovation, crossCovariance, weight } = step.updates[order];
        const factor = weight * (innovation - multiplyRows(crossCovariance, adjoint));
        for (let entry = jacobian.length - 2; entry >= 0; entry -= 2) {
          adjoint[jacobian[entry]] += jacobian[entry + 1] * factor;
        }
      }
      for (let row = 0; row < outputCount && index < stepCount; row++) {
        corrections[index * outputCount + row] = multiplyRows(step.outputRows[row], adjoint);
      }
      model.transformAdjoint(step.transition, adjoint);
    }
    steps.splice(0, stepCount);
    return corrections;
  }

  /** Makes one state independent of the others. `smooth` must not run across this. */
  function resetState(index, variance) {
    subtractUpdates(covariance, updates, zeros);
    updates = [];
    covariance[index].fill(0);
    covariance.forEach(row => row.fill(0, index, index + 1));
    covariance[index][index] = variance;
  }

  return { predict, update, smooth, resetState };
}

/** P ← P − Σ weight·c·cᵀ, for up to three updates in one pass over the matrix. */
function subtractUpdates(covariance, updates, zeros) {
  const none = { crossCovariance: zeros, weight: 0 };
  const { crossCovariance: first, weight: firstWeight } = updates[0] ?? none;
  const { crossCovariance: second, weight: secondWeight } = updates[1] ?? none;
  const { crossCovariance: third, weight: thirdWeight } = updates[2] ?? none;
  for (let row = covariance.length - 1; row >= 0; row--) {
    const values = covariance[row];
    const firstGain = first[row] * firstWeight;
    const secondGain = second[row] * secondWeight;
    const thirdGain = third[row] * thirdWeight;
    for (let column = row; column >= 0; column--) {
      covariance[column][row] = values[column] -=
        firstGain * first[column] + secondGain * second[column] + thirdGain * third[column];
    }
  }
}

/** Makes the first `rowCount` rows those of the transpose. The other rows are already final. */
function transposeLeadingRows(matrix, rowCount) {
  const size = matrix.length;
  for (let row = 0; row < rowCount; row++) {
    const values = matrix[row];
    for (let column = row + 1; column < size; column++) {
      const other = matrix[column];
      const value = other[row];
      if (column < rowCount) {
        other[row] = values[column];
      }
      values[column] = value;
    }
  }
}

function multiplySparseRow(sparseRow, vector) {
  let sum = 0;
  for (let entry = sparseRow.length - 2; entry >= 0; entry -= 2) {
    sum += vector[sparseRow[entry]] * sparseRow[entry + 1];
  }
  return sum;
}

function multiplyRows(first, second) {
  let sum = 0;
  for (let index = first.length - 1; index >= 0; index--) {
    sum += first[index] * second[index];
  }
  return sum;
}

function addScaledRow(target, source, factor) {
  for (let index = source.length - 1; index >= 0; index--) {
    target[index] += source[index] * factor;
  }
}
