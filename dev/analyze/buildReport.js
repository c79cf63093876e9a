/** The JSON document that `npm run analyze` prints. */
export function buildReport(analysis, analysisDurationMs) {
  const { ride, calibration, corners, brakingZones, wheelies, notes, accuracy, series } = analysis;
  return {
    ride,
    calibration,
    corners,
    brakingZones,
    wheelies,
    notes,
    accuracy,
    leanSeries: {
      timestampMs: Array.from(
        series.leanDeg,
        (_, index) => series.startT + index * series.intervalMs,
      ),
      leanDeg: Array.from(series.leanDeg, leanDeg => Math.round(leanDeg * 100) / 100),
    },
    analysisDurationMs,
  };
}
