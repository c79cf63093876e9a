/** Samples the polyline through `[timeS, value]` points at 10 Hz, holding the last value. */
function samplePolyline(points, length) {
  return Float32Array.from({ length }, (_, index) => {
    const timeS = index / 10;
    const next = points.findIndex(([pointS]) => pointS > timeS);
    if (next <= 0) {
      return points.at(next)[1];
    }
    const [[startS, start], [endS, end]] = [points[next - 1], points[next]];
    return start + ((end - start) * (timeS - startS)) / (endS - startS);
  });
}

/**
 * A 30 s series that heads north from 30 m/s, for tests of the event rules.
 *
 * @param {{lean?: number[][], accelerationG?: number[][]}} polylines `[timeS, value]` points.
 * @returns {{series: object, heading: Float32Array}}
 */
export function buildAnalysisSeries({ lean = [[0, 0]], accelerationG = [[0, 0]] }) {
  const length = 301;
  const series = {
    startT: 0,
    intervalMs: 100,
    length,
    leanDeg: samplePolyline(lean, length),
    accelerationG: samplePolyline(accelerationG, length),
    speedMps: new Float32Array(length).fill(30),
    distanceM: new Float32Array(length),
    lat: new Float64Array(length).fill(46),
    lon: new Float64Array(length).fill(10),
    pitchDeg: new Float32Array(length),
    flags: new Uint8Array(length),
  };
  const heading = new Float32Array(length);
  for (let index = 1; index < length; index++) {
    const speedMps = series.speedMps[index - 1] + 0.980665 * series.accelerationG[index];
    const turnRate = (9.80665 * Math.tan((series.leanDeg[index] * Math.PI) / 180)) / speedMps;
    series.speedMps[index] = speedMps;
    series.distanceM[index] = series.distanceM[index - 1] + speedMps / 10;
    series.lat[index] = 46 + series.distanceM[index] / 111195;
    heading[index] = heading[index - 1] - turnRate / 10;
  }
  return { series, heading };
}
