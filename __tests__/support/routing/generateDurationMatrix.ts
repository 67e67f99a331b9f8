import { createSeededRandom } from '@/core/routing/createSeededRandom';

function createMatrix(size, getCell) {
  return Array.from({ length: size }, (_, row) =>
    Array.from({ length: size }, (_, column) =>
      row === column ? 0 : Math.round(getCell(row, column)),
    ),
  );
}

function createPoints(count, extent, getRandomNumber) {
  return Array.from({ length: count }, () => [
    getRandomNumber() * extent,
    getRandomNumber() * extent,
  ]);
}

function getDistance([x1, y1], [x2, y2]) {
  return Math.hypot(x1 - x2, y1 - y2);
}

/** Points on a plane. Each direction has its own detour of up to 50%. */
function generateScatteredMatrix(size, getRandomNumber) {
  const points = createPoints(size, 2000, getRandomNumber);
  return createMatrix(
    size,
    (row, column) => getDistance(points[row], points[column]) * (1 + getRandomNumber() / 2),
  );
}

/** Five tight clusters. Each direction has its own detour of up to 10%. */
function generateClusteredMatrix(size, getRandomNumber) {
  const centres = createPoints(5, 3000, getRandomNumber);
  const points = createPoints(size, 300, getRandomNumber).map(([x, y], index) => {
    const [centreX, centreY] = centres[index % centres.length];
    return [centreX + x, centreY + y];
  });
  return createMatrix(
    size,
    (row, column) => getDistance(points[row], points[column]) * (1 + getRandomNumber() / 10),
  );
}

/** Independent cells: no symmetry and no triangle inequality, which is harder than any road map. */
function generateUniformMatrix(size, getRandomNumber) {
  return createMatrix(size, () => 60 + getRandomNumber() * 3540);
}

const GENERATORS = {
  scattered: generateScatteredMatrix,
  clustered: generateClusteredMatrix,
  uniform: generateUniformMatrix,
};

export const MATRIX_KINDS = Object.keys(GENERATORS);

/** Returns an asymmetric `size` × `size` matrix of whole seconds. */
export function generateDurationMatrix(kind: string, size: number, seed: number): number[][] {
  return GENERATORS[kind](size, createSeededRandom(seed));
}
