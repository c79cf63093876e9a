/**
 * Finds a shared corner, which has times only, on the display track.
 * @param {{t: number, lat: number, lon: number}[][]} track Sections in time order.
 * @returns {{apex: object, points: object[]}|null} The point nearest in time to the apex, and the
 *   points that enclose the corner; null when no section holds the apex.
 */
export function locateCorner(track, { startT, apexT, endT }) {
  const section = track.find(points => points[0].t <= apexT && apexT <= points.at(-1).t);
  if (!section) {
    return null;
  }
  const points = section.filter((point, index) => {
    const [previous, next] = [section[index - 1] ?? point, section[index + 1] ?? point];
    return next.t >= startT && previous.t <= endT;
  });
  const apex = points.reduce((nearest, point) =>
    Math.abs(point.t - apexT) < Math.abs(nearest.t - apexT) ? point : nearest,
  );
  return { apex, points };
}
