import { getTimeAt } from '../events/eventSpans';
import { countFlags, uniteRanges } from '../math/ranges';
import { SERIES_FLAGS } from '../seriesFlags';
import { MIN_CALIBRATION_CONFIDENCE } from '../thresholds';

/**
 * @param {object} spans Sample ranges: `gpsGaps`, `sensorGaps`, `mountMoves` and `mountIntervals`;
 *   and `recorderGaps`, the `{startT, endT}` interruptions that the recorder stored.
 * @returns {object[]} The ride notes in time order.
 */
export function buildNotes(series, spans, firmMount) {
  const wheelies = firmMount ? ['wheelies'] : [];
  const endT = getTimeAt(series, series.length - 1);
  const createNote = (kind, range, affects) => ({
    kind,
    startT: getTimeAt(series, range.start),
    endT: Math.min(endT, getTimeAt(series, range.end)),
    affects,
  });

  const notes = [
    ...spans.gpsGaps.map(range => {
      const isLeanAffected = countFlags(series.flags, range, SERIES_FLAGS.LEAN_UNRELIABLE) > 0;
      const affects = ['speed', 'position', 'corners', 'braking'];
      return createNote('gps_gap', range, isLeanAffected ? ['lean', ...affects] : affects);
    }),
    ...joinSensorGaps(series, spans).map(range =>
      createNote('sensor_gap', range, ['lean', 'corners', 'braking', ...wheelies]),
    ),
    ...spans.mountMoves.map(range =>
      createNote('mount_moved', range, ['lean', 'corners', ...wheelies]),
    ),
    ...spans.mountIntervals
      .filter(interval => interval.confidence < MIN_CALIBRATION_CONFIDENCE)
      .map(range => createNote('calibration_low', range, ['lean', 'corners', ...wheelies])),
  ];
  return notes
    .sort((first, second) => first.startT - second.startT)
    .map((note, id) => ({ id, ...note }));
}

/** Adds 'lean' to the corner's `unreliable` when a note affects the lean at its apex. */
export function flagNotedLean(corner, notes) {
  const { apexT, unreliable } = corner;
  const isNoted = notes.some(
    note => note.affects.includes('lean') && apexT >= note.startT && apexT <= note.endT,
  );
  return isNoted && !unreliable.includes('lean')
    ? { ...corner, unreliable: ['lean', ...unreliable] }
    : corner;
}

function joinSensorGaps({ startT, intervalMs, length }, { sensorGaps, recorderGaps }) {
  const recorded = recorderGaps
    .map(gap => ({
      start: Math.max(0, Math.floor((gap.startT - startT) / intervalMs)),
      end: Math.min(length, Math.ceil((gap.endT - startT) / intervalMs)),
    }))
    .filter(range => range.end > range.start);
  return uniteRanges([...sensorGaps, ...recorded]);
}
