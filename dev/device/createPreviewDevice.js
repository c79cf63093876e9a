import { createFakeDevice } from '../../test/createFakeDevice';
import { DEFAULT_SCENARIO } from '../simulator/scenario';
import { createRoutePlayer, SAMPLE_INTERVAL_MS } from './createRoutePlayer';
import { ROUTES } from './routes';

const STORAGE_KEY = 'preview-device';
const TICK_INTERVAL_MS = 100;
const IDLE_FIX_INTERVAL_MS = 1000;
// A background tab's timers are throttled; catching up on all of that would freeze the page.
const MAX_TICK_MS = 1000;

const DEFAULT_STATE = {
  routeId: 'mountain',
  timeScale: 10,
  isInTunnel: false,
  isOnline: true,
  hasGyroscope: true,
  permissions: {},
  clockOffsetMs: 0,
  rideCount: 0,
  routeStartedAt: null,
  slipTimesS: [],
};

/**
 * The preview's phone: the fake device on a simulated bike, which rides while the motion sensors
 * are on. The clock then runs at `timeScale`. The clock, the bike and the controls survive a reload.
 * @returns {{services: object, controls: object}} `services` is for the app.
 */
export function createPreviewDevice() {
  let state = { ...DEFAULT_STATE, ...JSON.parse(localStorage.getItem(STORAGE_KEY)) };
  const device = createFakeDevice({ startTimeMs: Date.now() + state.clockOffsetMs });
  const { appState, backgroundTask, clock, motionSensor, permissions, positionSensor } = device;
  let player = null;
  let lastTickMs = performance.now();

  const isRiding = () => motionSensor.getSubscriberCount() > 0;
  const getRouteMs = () => clock.now() - state.routeStartedAt;

  function saveState(changes) {
    state = { ...state, ...changes, clockOffsetMs: Math.round(clock.now() - Date.now()) };
    localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
  }

  function applyState() {
    permissions.setStatus(state.permissions);
    permissions.setPromptResults(state.permissions);
    motionSensor.setAvailability({ hasGyroscope: state.hasGyroscope });
  }

  function playRoute(durationMs) {
    saveState({ routeStartedAt: state.routeStartedAt ?? clock.now() });
    player ??= createRoutePlayer(device, state);
    for (let playedMs = 0; playedMs < durationMs && isRiding(); playedMs += SAMPLE_INTERVAL_MS) {
      clock.advance(SAMPLE_INTERVAL_MS);
      const sampleIndex = Math.round(getRouteMs() / SAMPLE_INTERVAL_MS);
      player.emitMotion(sampleIndex);
      if (!state.isInTunnel) {
        player.emitDueFix(sampleIndex);
      }
    }
    saveState();
  }

  function takeRealElapsedMs() {
    const elapsedMs = Math.floor(performance.now() - lastTickMs);
    lastTickMs += elapsedMs;
    return elapsedMs;
  }

  // Outside a ride the clock follows real time exactly; in a ride only samples advance it.
  function readClock(readTime) {
    if (!isRiding()) {
      clock.advance(takeRealElapsedMs());
    }
    return readTime();
  }

  function emitIdleFix() {
    if (!isRiding() && !state.isInTunnel) {
      positionSensor.emitFix({
        timestampMs: readClock(clock.now),
        ...(ROUTES[state.routeId].scenario.origin ?? DEFAULT_SCENARIO.origin),
        speedMps: 0,
        headingDeg: null,
        hAccM: 5,
      });
    }
  }

  function playElapsedTime() {
    if (isRiding()) {
      playRoute(Math.min(takeRealElapsedMs(), MAX_TICK_MS) * state.timeScale);
    }
  }

  // The recorder stops the task when a ride is over, and a reload does not.
  async function stopTaskAndRoute() {
    await backgroundTask.stop();
    if (state.routeStartedAt !== null) {
      player = null;
      saveState({ routeStartedAt: null, slipTimesS: [], rideCount: state.rideCount + 1 });
    }
  }

  // As on a phone, a setting is changed in another app, and the rider then returns.
  function changeSystemSettings(changes) {
    const wasActive = appState.isActive();
    appState.setActive(false);
    saveState(changes);
    applyState();
    appState.setActive(wasActive);
  }

  const controls = {
    getState: () => ({ ...state, isRiding: isRiding(), isLocked: !appState.isActive() }),
    /** Takes effect at the next ride. */
    setRoute: routeId => saveState(isRiding() ? {} : { routeId }),
    /** Simulated seconds per real second; 0 leaves the ride to `rideFor`. */
    setTimeScale: timeScale => saveState({ timeScale }),
    setTunnel: isInTunnel => saveState({ isInTunnel }),
    setLocked: isLocked => appState.setActive(!isLocked),
    setGyroscope: hasGyroscope => changeSystemSettings({ hasGyroscope }),
    setPermissions: changes =>
      changeSystemSettings({ permissions: { ...state.permissions, ...changes } }),
    setOnline(isOnline) {
      saveState({ isOnline });
      device.connectivity.setOnline(isOnline);
    },
    /** The simulator is deterministic, so the ride with the slip is the same up to this moment. */
    slipMount() {
      if (state.routeStartedAt !== null) {
        player = null;
        saveState({ slipTimesS: [...state.slipTimesS, getRouteMs() / 1000] });
      }
    },
    /** Lets time pass without samples, as it does while the app is not running. */
    skipTime(durationS) {
      clock.advance(1000 * durationS);
      saveState();
    },
    /** Rides on for `durationS` as fast as possible, pausing each second for the recorder's writes. */
    async rideFor(durationS) {
      for (let playedS = 0; playedS < durationS && isRiding(); playedS += 1) {
        playRoute(1000);
        await new Promise(resolve => setTimeout(resolve));
      }
    },
  };

  applyState();
  device.connectivity.setOnline(state.isOnline);
  setInterval(playElapsedTime, TICK_INTERVAL_MS);
  setInterval(emitIdleFix, IDLE_FIX_INTERVAL_MS);

  return {
    controls,
    services: {
      ...device,
      clock: {
        now: () => readClock(clock.now),
        getMonotonicMs: () => readClock(clock.getMonotonicMs),
      },
      backgroundTask: { ...backgroundTask, stop: stopTaskAndRoute },
    },
  };
}
