import fc from 'fast-check';
import { createProjection, unprojectPoint } from '../../geo/viewport';
import { placeLabels } from './placeLabels';

const VIEWPORT = { center: { lat: 46, lon: 10 }, zoom: 17, width: 344, height: 180 };
const LABELS = ['Turn-in', 'Apex', 'Throttle'];

const pointArbitrary = fc.record({
  x: fc.integer({ min: 30, max: 314 }),
  y: fc.integer({ min: 30, max: 150 }),
});
const pointsArbitrary = fc.array(pointArbitrary, { minLength: 3, maxLength: 3 });

function getLabelBoxes(points) {
  const markers = points.map((point, index) => ({
    ...unprojectPoint(VIEWPORT, point),
    label: LABELS[index],
  }));
  return placeLabels(markers, [], VIEWPORT).map(marker => {
    const { x, y } = createProjection(VIEWPORT)(marker);
    const left = x + marker.labelBox.x;
    const top = y + marker.labelBox.y;
    return { left, top, right: left + marker.labelBox.width, bottom: top + marker.labelBox.height };
  });
}

function getSmallestGap(boxes) {
  const gaps = boxes.flatMap((first, index) =>
    boxes
      .slice(index + 1)
      .map(second =>
        Math.max(
          first.left - second.right,
          second.left - first.right,
          first.top - second.bottom,
          second.top - first.bottom,
        ),
      ),
  );
  return Math.min(...gaps);
}

test('separates the labels of three markers wherever they are', () => {
  fc.assert(
    fc.property(pointsArbitrary, points => {
      expect(getSmallestGap(getLabelBoxes(points))).toBeGreaterThan(-0.001);
    }),
    { seed: 1 },
  );
});

test('separates the labels of three markers at one position', () => {
  const point = { x: 40, y: 40 };

  expect(getSmallestGap(getLabelBoxes([point, point, point]))).toBeGreaterThanOrEqual(0);
});

test('keeps the label of a marker at the top edge on the map', () => {
  expect(getLabelBoxes([{ x: 170, y: 10 }])[0].top).toBeGreaterThan(0);
});

test('places a label below its marker when a button is above it', () => {
  const marker = { ...unprojectPoint(VIEWPORT, { x: 290, y: 70 }), label: 'Apex' };
  const buttonBox = { x: 282, y: 14, width: 48, height: 48 };

  const [{ labelBox }] = placeLabels([marker], [], VIEWPORT, [buttonBox]);

  expect(labelBox.y).toBeGreaterThan(0);
});
