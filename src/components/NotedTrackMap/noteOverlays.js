import { metricColors } from '../../theme/colors';

// A long ride through many tunnels would otherwise hide its track under labels and markers.
const MAX_LABELED_NOTE_COUNT = 4;
const MAX_MARKED_NOTE_COUNT = 10;

/**
 * Marks each note's span on the map: a line from the last track point before it to the first one
 * after it, and a marker if the notes are few. Low calibration has no position and is left out.
 */
export function buildNoteOverlays(notes, track, getLabel) {
  const points = track.flat();
  const locatedNotes =
    points.length > 0 ? notes.filter(note => note.kind !== 'calibration_low') : [];
  const color = metricColors.throttle;
  const spans = locatedNotes.map(note => {
    const firstInsideIndex = points.findIndex(point => point.t > note.startT);
    const firstAfterIndex = points.findIndex(point => point.t >= note.endT);
    const startIndex =
      firstInsideIndex === -1 ? points.length - 1 : Math.max(0, firstInsideIndex - 1);
    return points.slice(
      startIndex,
      firstAfterIndex === -1 ? undefined : Math.max(firstAfterIndex, startIndex) + 1,
    );
  });
  const markedNotes = locatedNotes.length <= MAX_MARKED_NOTE_COUNT ? locatedNotes : [];

  return {
    tracks: spans.map(span => ({ points: span, color, width: 2 })),
    markers: markedNotes.map((note, index) => ({
      id: `note-${note.id}`,
      lat: spans[index][0].lat,
      lon: spans[index][0].lon,
      color,
      label: locatedNotes.length <= MAX_LABELED_NOTE_COUNT ? getLabel(note) : undefined,
    })),
  };
}
