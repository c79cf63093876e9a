const DEFAULT_START_TIME_MS = new Date(2026, 5, 14, 9, 0).getTime();

const GRANTED_STATUS = {
  location: 'precise',
  backgroundLocation: 'granted',
  motion: 'granted',
  notifications: 'granted',
};

function createSubscribers() {
  const subscribers = new Set();
  return {
    subscribers,
    subscribe(subscriber) {
      subscribers.add(subscriber);
      return () => {
        subscribers.delete(subscriber);
      };
    },
  };
}

/** A clock that moves only when told to. `stepWallClock` leaves the monotonic time alone. */
function createFakeClock(startTimeMs) {
  let monotonicMs = 0;
  let wallOffsetMs = startTimeMs;
  return {
    now: () => wallOffsetMs + monotonicMs,
    getMonotonicMs: () => monotonicMs,
    advance(durationMs) {
      monotonicMs += durationMs;
    },
    stepWallClock(stepMs) {
      wallOffsetMs += stepMs;
    },
  };
}

function createFakeMotionSensor() {
  const { subscribers, subscribe } = createSubscribers();
  let availability = { hasAccelerometer: true, hasGyroscope: true };
  return {
    subscribe,
    checkAvailability: async () => availability,
    setAvailability(changes) {
      availability = { ...availability, ...changes };
    },
    getSubscriberCount: () => subscribers.size,
    emitAcceleration: (epochMs, x, y, z) =>
      subscribers.forEach(subscriber => subscriber.onAcceleration(epochMs, x, y, z)),
    emitRotationRate: (epochMs, x, y, z) =>
      subscribers.forEach(subscriber => subscriber.onRotationRate(epochMs, x, y, z)),
    emitError: error => subscribers.forEach(subscriber => subscriber.onError(error)),
  };
}

function createFakePositionSensor() {
  const { subscribers, subscribe } = createSubscribers();
  return {
    subscribe,
    getSubscriberCount: () => subscribers.size,
    emitFix: fix => subscribers.forEach(subscriber => subscriber.onFix(fix)),
    emitError: reason => subscribers.forEach(subscriber => subscriber.onError({ reason })),
  };
}

/** Like Android, it refuses to start in the background or beside a service that still runs. */
function createFakeBackgroundTask(appState) {
  let isRunning = false;
  let startError = null;
  let taskOptions = null;
  return {
    async start(options) {
      if (startError) {
        throw startError;
      }
      if (isRunning || !appState.isActive()) {
        throw new Error(`start refused: isRunning=${isRunning}, isActive=${appState.isActive()}`);
      }
      isRunning = true;
      taskOptions = options;
    },
    async stop() {
      isRunning = false;
    },
    isRunning: async () => isRunning,
    setRunning(value) {
      isRunning = value;
    },
    setStartError(error) {
      startError = error;
    },
    emitExpiration: () => taskOptions.onExpiration(),
  };
}

/** `setStatus` sets what is granted now, `setPromptResults` what a request changes it to. */
function createFakePermissions() {
  let status = GRANTED_STATUS;
  let promptResults = GRANTED_STATUS;
  let settingsOpenCount = 0;
  const createRequest =
    (...names) =>
    async () => {
      status = { ...status, ...Object.fromEntries(names.map(name => [name, promptResults[name]])) };
      return status;
    };
  return {
    getStatus: async () => status,
    requestLocation: createRequest('location', 'backgroundLocation'),
    requestMotion: createRequest('motion'),
    requestNotifications: createRequest('notifications'),
    async openSettings() {
      settingsOpenCount += 1;
    },
    setStatus(changes) {
      status = { ...status, ...changes };
    },
    setPromptResults(changes) {
      promptResults = { ...promptResults, ...changes };
    },
    getSettingsOpenCount: () => settingsOpenCount,
  };
}

function createFakeLockScreen() {
  let content = null;
  return {
    async show(newContent) {
      content = newContent;
    },
    async hide() {
      content = null;
    },
    getContent: () => content,
  };
}

function createFakeAppState() {
  const { subscribers, subscribe } = createSubscribers();
  let isActive = true;
  return {
    subscribe,
    isActive: () => isActive,
    setActive(value) {
      isActive = value;
      [...subscribers].forEach(onChange => onChange(value));
    },
  };
}

function createFakeConnectivity() {
  const { subscribers, subscribe } = createSubscribers();
  let isOnline = true;
  return {
    subscribe,
    isOnline: async () => isOnline,
    setOnline(value) {
      isOnline = value;
      [...subscribers].forEach(onChange => onChange(value));
    },
  };
}

function createFakeHaptics() {
  const triggeredTypes = [];
  return {
    trigger(type) {
      triggeredTypes.push(type);
    },
    getTriggeredTypes: () => triggeredTypes,
  };
}

/**
 * Fakes for the phone's services, each with `set…`, `emit…` and `get…` methods that control it.
 * The phone starts in the foreground and online, with every permission granted.
 */
export function createFakeDevice({ startTimeMs = DEFAULT_START_TIME_MS } = {}) {
  const appState = createFakeAppState();
  return {
    clock: createFakeClock(startTimeMs),
    motionSensor: createFakeMotionSensor(),
    positionSensor: createFakePositionSensor(),
    backgroundTask: createFakeBackgroundTask(appState),
    permissions: createFakePermissions(),
    lockScreen: createFakeLockScreen(),
    appState,
    haptics: createFakeHaptics(),
    connectivity: createFakeConnectivity(),
  };
}
