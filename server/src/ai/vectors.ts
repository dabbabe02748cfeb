/** Equals the cosine similarity when both vectors have unit length. */
export function computeDotProduct(left: Float32Array, right: Float32Array): number {
  let sum = 0;
  for (let index = 0; index < left.length; index += 1) sum += (left[index] ?? 0) * (right[index] ?? 0);
  return sum;
}

/** Scales `values` to unit length. A zero vector stays zero. */
export function normalizeVector(values: ArrayLike<number>): Float32Array {
  const vector = Float32Array.from(values);
  const norm = Math.sqrt(computeDotProduct(vector, vector)) || 1;
  return vector.map((value) => value / norm);
}
