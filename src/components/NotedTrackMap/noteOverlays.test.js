import { buildNoteOverlays } from './noteOverlays';

const buildSection = times => times.map(t => ({ t, lat: 46, lon: t }));
const TRACK = [buildSection([0, 10, 20]), buildSection([50, 60])];
const getLabel = note => note.kind;

test('bridges a gap from the last point before it to the first point after it', () => {
  const { tracks } = buildNoteOverlays(
    [{ id: 0, kind: 'gps_gap', startT: 21, endT: 49 }],
    TRACK,
    getLabel,
  );

  expect(tracks[0].points.map(point => point.t)).toEqual([20, 50]);
});

test('marks a note after the last point at that point', () => {
  const { markers } = buildNoteOverlays(
    [{ id: 0, kind: 'gps_gap', startT: 61, endT: 90 }],
    TRACK,
    getLabel,
  );

  expect(markers[0].lon).toBe(60);
});

test('does not place a low calibration on the map', () => {
  const overlays = buildNoteOverlays(
    [{ id: 0, kind: 'calibration_low', startT: 0, endT: 60 }],
    TRACK,
    getLabel,
  );

  expect(overlays).toEqual({ tracks: [], markers: [] });
});

test('draws the spans of 30 notes without markers', () => {
  const notes = Array.from({ length: 30 }, (_, id) => ({
    id,
    kind: 'gps_gap',
    startT: 21,
    endT: 49,
  }));

  const { tracks, markers } = buildNoteOverlays(notes, TRACK, getLabel);

  expect(tracks).toHaveLength(30);
  expect(markers).toEqual([]);
});
