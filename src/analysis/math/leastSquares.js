// Linear regression from additive moments. A row is [...regressors, ...targets], and the moments
// are the lower triangle of Σ weight·row·rowᵀ, packed by rows.

export function createMoments(rowLength) {
  return new Float64Array((rowLength * (rowLength + 1)) / 2);
}

export function addRow(moments, row, weight) {
  const { length } = row;
  let position = 0;
  for (let first = 0; first < length; first++) {
    const weighted = row[first] * weight;
    for (let second = 0; second <= first; second++) {
      moments[position++] += weighted * row[second];
    }
  }
}

/** The moments of the rows added between two snapshots of one accumulation. */
export function subtractMoments(later, earlier) {
  const difference = new Float64Array(later.length);
  for (let position = later.length - 1; position >= 0; position--) {
    difference[position] = later[position] - earlier[position];
  }
  return difference;
}

/**
 * Ridge regression of every target on the first `ridges.length` entries of the rows.
 *
 * @returns {number[][]} The swept matrix `m`. For a regressor `r` and targets `t` and `u`, `m[r][t]`
 *   is the coefficient, `−m[r][r]` is its variance per unit of residual variance, and `m[t][u]` is
 *   the sum of residual products.
 */
export function solveRegression(moments, ridges) {
  const size = (Math.sqrt(8 * moments.length + 1) - 1) / 2;
  const matrix = [];
  let position = 0;
  for (let row = 0; row < size; row++) {
    matrix.push([]);
    for (let column = 0; column <= row; column++) {
      matrix[row][column] = matrix[column][row] = moments[position++];
    }
  }
  ridges.forEach((ridge, pivot) => {
    matrix[pivot][pivot] += ridge;
    sweep(matrix, pivot);
  });
  return matrix;
}

/** The sweep operator: Gauss-Jordan elimination of `pivot` that keeps `matrix` symmetric. */
function sweep(matrix, pivot) {
  const pivotRow = matrix[pivot];
  const inverse = 1 / pivotRow[pivot];
  const original = pivotRow.slice();
  for (let row = 0; row < matrix.length; row++) {
    const values = matrix[row];
    const factor = original[row] * inverse;
    for (let column = 0; column <= row; column++) {
      values[column] = matrix[column][row] = values[column] - factor * original[column];
    }
  }
  for (let row = 0; row < matrix.length; row++) {
    pivotRow[row] = matrix[row][pivot] = original[row] * inverse;
  }
  pivotRow[pivot] = -inverse;
}
