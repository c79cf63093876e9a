/** Hashes text into 32 bits (FNV-1a). */
function hashText(text) {
  let hash = 0x811c9dc5;
  for (const character of text) {
    hash = Math.imul(hash ^ character.charCodeAt(0), 0x01000193);
  }
  return hash;
}

/**
 * Creates a seeded random number generator (mulberry32). Each `streamName` gives an independent
 * sequence, so that changing one scenario option leaves the noise of the others as it was.
 */
export function createRandom(seed, streamName) {
  let state = hashText(`${streamName}:${seed}`);

  function drawUnit() {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 4294967296;
  }

  return {
    drawUniform: (min, max) => min + (max - min) * drawUnit(),
    drawInteger: (min, max) => min + Math.floor((max - min + 1) * drawUnit()),
    drawBoolean: probability => drawUnit() < probability,
    drawSign: () => (drawUnit() < 0.5 ? -1 : 1),
    drawNormal: () => Math.sqrt(-2 * Math.log(1 - drawUnit())) * Math.cos(2 * Math.PI * drawUnit()),
  };
}

/** Creates a smooth function of time with unit RMS: three sinusoids in the given band. */
export function createOscillation(random, minFrequencyHz, maxFrequencyHz) {
  const drawRate = () => 2 * Math.PI * random.drawUniform(minFrequencyHz, maxFrequencyHz);
  const rates = [drawRate(), drawRate(), drawRate()];
  const phases = rates.map(() => random.drawUniform(0, 2 * Math.PI));
  return timeS =>
    Math.sqrt(2 / 3) *
    (Math.sin(rates[0] * timeS + phases[0]) +
      Math.sin(rates[1] * timeS + phases[1]) +
      Math.sin(rates[2] * timeS + phases[2]));
}
