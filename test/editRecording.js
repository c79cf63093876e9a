import { createRecording } from '../dev/simulator/createRecording';

function mapColumns(columns, transform) {
  return Object.fromEntries(
    Object.entries(columns).map(([name, values]) => [name, transform(values)]),
  );
}

/** A copy of a simulated recording, whose `motion` and `fixes` `edit` modifies or returns anew. */
export function editRecording(simulation, edit) {
  const motion = mapColumns(simulation.motion, values => values.slice());
  const fixes = mapColumns(simulation.fixes, values => values.slice());
  const replaced = edit({ motion, fixes });
  return createRecording(replaced?.motion ?? motion, replaced?.fixes ?? fixes);
}

/** The rows of `columns` at `indexes`, in that order. */
export function selectRows(columns, indexes) {
  return mapColumns(columns, values => values.constructor.from(indexes, index => values[index]));
}

/** The rows of `columns` whose timestamp satisfies `isRetained`. */
export function filterRows(columns, isRetained) {
  const indexes = [...columns.timestampMs.keys()];
  return selectRows(
    columns,
    indexes.filter(index => isRetained(columns.timestampMs[index])),
  );
}

/** Adds `stepMs` to every timestamp from `fromMs` on, in place. */
export function shiftTimestamps({ timestampMs }, stepMs, fromMs = -Infinity) {
  timestampMs.forEach((value, index) => {
    timestampMs[index] = value >= fromMs ? value + stepMs : value;
  });
}
