import { getLeanColor, leanBandColors, mapColors } from '../../theme/colors';

const CASING_WIDTH_RATIO = 2.6;

/**
 * Turns tracks into single-colour lines, in drawing order: casings, muted tracks, then the others.
 * @returns {{points: object[], color: string, width: number}[]}
 */
export function buildLines(tracks, defaultWidth) {
  const drawableTracks = tracks.filter(track => track.points.length > 1);
  const mutedTracks = drawableTracks.filter(track => track.isMuted);
  const activeTracks = drawableTracks.filter(track => !track.isMuted);

  return [
    ...activeTracks.map(({ points }) => ({
      points,
      color: mapColors.casing,
      width: defaultWidth * CASING_WIDTH_RATIO,
    })),
    ...mutedTracks.map(({ points }) => ({
      points,
      color: mapColors.mutedTrack,
      width: defaultWidth * 0.75,
    })),
    ...activeTracks.flatMap(({ points, color, width = defaultWidth }) =>
      color ? [{ points, color, width }] : buildLeanLines(points, width),
    ),
  ];
}

/** One line in the upright colour under the whole track, and one over each run in a higher band. */
function buildLeanLines(points, width) {
  const runs = [];
  let run = null;
  for (let index = 1; index < points.length; index++) {
    const color = getLeanColor(
      (Math.abs(points[index - 1].leanDeg) + Math.abs(points[index].leanDeg)) / 2,
    );
    if (run?.color !== color) {
      run = { points: [points[index - 1]], color, width };
      runs.push(run);
    }
    run.points.push(points[index]);
  }
  const [uprightColor, ...leanedColors] = leanBandColors;
  return [
    { points, color: uprightColor, width },
    ...leanedColors.flatMap(color => runs.filter(candidate => candidate.color === color)),
  ];
}
