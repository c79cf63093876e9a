import { linearizeStep, PROCESS_MODEL } from './linearizeStep';
import { MOTION_STATE_COUNT } from './stateLayout';

const createIdentity = () =>
  Array.from({ length: MOTION_STATE_COUNT }, (_, row) =>
    Array.from({ length: MOTION_STATE_COUNT }, (__, column) => Number(row === column)),
  );

test('applies to the adjoint the transpose of what it applies to an error', () => {
  const step = linearizeStep([0.3, 0.1, 1, 20], [0.5, 0.05, 0.6, 18], { blocks: [{}] }, 0, 9);
  const columns = createIdentity();
  const rows = createIdentity();

  PROCESS_MODEL.transformRows(step, columns, MOTION_STATE_COUNT);
  rows.forEach(row => PROCESS_MODEL.transformAdjoint(step, row));

  expect(rows).toEqual(rows.map((_, row) => columns.map(column => expect.closeTo(column[row], 9))));
});
