function computeDotProduct(first, second) {
  let sum = 0;
  for (let index = 0; index < first.length; index++) {
    sum += first[index] * second[index];
  }
  return sum;
}

/** Removes from `vector` its components along the orthonormal `basis`, and returns their sizes. */
function subtractProjections(vector, basis) {
  return basis.map(unitVector => {
    const component = computeDotProduct(unitVector, vector);
    for (let index = 0; index < vector.length; index++) {
      vector[index] -= component * unitVector[index];
    }
    return component;
  });
}

/**
 * Minimizes |A·c − targets| for the matrix A with `columns`, by QR factorization with modified
 * Gram-Schmidt. Treating `targets` as one more column makes this as stable as Householder's method.
 */
function solveByQr(columns, targets) {
  const qColumns = [];
  const rColumns = columns.map(column => {
    const remainder = Float64Array.from(column);
    const components = subtractProjections(remainder, qColumns);
    const norm = Math.sqrt(computeDotProduct(remainder, remainder));
    qColumns.push(remainder.map(value => value / norm));
    return [...components, norm];
  });

  const solution = subtractProjections(Float64Array.from(targets), qColumns);
  for (let column = columns.length - 1; column >= 0; column--) {
    solution[column] /= rColumns[column][column];
    for (let row = 0; row < column; row++) {
      solution[row] -= rColumns[column][row] * solution[column];
    }
  }
  return solution;
}

/**
 * Returns the least-squares polynomial's coefficients, highest power first. `centeredInputs` must be
 * centered on 0; they are scaled to [−1, 1] here.
 */
export function fitPolynomial(centeredInputs, targets, degree) {
  const inputScale = Math.max(...centeredInputs.map(Math.abs));
  const columns = Array.from({ length: degree + 1 }, (_, power) =>
    centeredInputs.map(input => (input / inputScale) ** power),
  );
  // Without its offset, a constant target gives exact zeros and a large one keeps its digits.
  const [targetOffset] = targets;
  const coefficients = solveByQr(
    columns,
    targets.map(target => target - targetOffset),
  ).map((coefficient, power) => coefficient / inputScale ** power);
  coefficients[0] += targetOffset;
  return coefficients.reverse();
}
