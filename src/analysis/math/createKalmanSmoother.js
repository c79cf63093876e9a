/** Beyond this many standard deviations a measurement loses weight (Huber's rule). */
const OUTLIER_THRESHOLD = 2.5;

/**
 * Error-state Kalman filter with a modified Bryson-Frazier smoother, which inverts no matrix.
 *
 * Sparse matrices are flat lists: `[row, column, value, …]`, or `[column, value, …]` for one row.
 * Dense ones are arrays of rows.
 *
 * @param {number[]} state Corrected in place by `update`. The caller propagates it.
 * @param {number[]} variances Initial variances of the leading states; the others stay fixed.
 * @param {number} outputCount How many leading states `smooth` returns corrections for.
 */
export function createKalmanSmoother(state, variances, outputCount) {
  const zeros = variances.map(() => 0);
  const steps = [];
  // The covariance is the predicted one. A step's updates are subtracted together, in `predict`.
  let covariance = variances.map((variance, row) =>
    zeros.map((_, column) => (row === column ? variance : 0)),
  );
  let updates = [];

  /** Starts a step: P ← F·P·Fᵀ + Q. `transition` is F − I, sorted by row; `noise` is a triangle of Q. */
  function predict(transition, noise) {
    subtractUpdates(covariance, updates, zeros);
    covariance = transformCovariance(covariance, transition);
    for (let entry = noise.length - 3; entry >= 0; entry -= 3) {
      const row = noise[entry];
      const column = noise[entry + 1];
      covariance[column][row] = covariance[row][column] += noise[entry + 2];
    }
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
   * @returns {number[][]} Per released step, what to add to the state predicted for its end.
   */
  function smooth(stepCount) {
    const corrections = new Array(stepCount);
    let adjoint = zeros.slice();
    for (let index = steps.length - 1; index >= 0; index--) {
      const step = steps[index];
      for (let order = step.updates.length - 1; order >= 0; order--) {
        const { jacobian, innovation, crossCovariance, weight } = step.updates[order];
        const factor = weight * (innovation - multiplyRows(crossCovariance, adjoint));
        for (let entry = jacobian.length - 2; entry >= 0; entry -= 2) {
          adjoint[jacobian[entry]] += jacobian[entry + 1] * factor;
        }
      }
      if (index < stepCount) {
        corrections[index] = step.outputRows.map(row => multiplyRows(row, adjoint));
      }
      adjoint = multiplyByTranspose(step.transition, adjoint);
    }
    steps.splice(0, stepCount);
    return corrections;
  }

  return { predict, update, smooth };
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

/** F·P·Fᵀ with F = I + `sparse`, whose entries are sorted by row. Rows of P may be reused. */
function transformCovariance(covariance, sparse) {
  const entryEnd = sparse.length;
  const dynamicCount = sparse[entryEnd - 3] + 1;
  const product = covariance.slice();
  for (let row = 0; row < dynamicCount; row++) {
    product[row] = covariance[row].slice();
  }
  for (let entry = 0; entry < entryEnd; entry += 3) {
    addScaledRow(product[sparse[entry]], covariance[sparse[entry + 1]], sparse[entry + 2]);
  }
  // The result is symmetric, so only the lower triangle of the dynamic rows takes the second product.
  for (let row = 0; row < dynamicCount; row++) {
    const source = product[row];
    const values = source.slice();
    for (let entry = 0; entry < entryEnd && sparse[entry] <= row; entry += 3) {
      values[sparse[entry]] += source[sparse[entry + 1]] * sparse[entry + 2];
    }
    product[row] = values;
    for (let column = 0; column < row; column++) {
      product[column][row] = values[column];
    }
    for (let column = product.length - 1; column >= dynamicCount; column--) {
      product[column][row] = values[column];
    }
  }
  return product;
}

/** (I + `sparse`)ᵀ·vector. */
function multiplyByTranspose(sparse, vector) {
  const product = vector.slice();
  for (let entry = sparse.length - 3; entry >= 0; entry -= 3) {
    product[sparse[entry + 1]] += sparse[entry + 2] * vector[sparse[entry]];
  }
  return product;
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
