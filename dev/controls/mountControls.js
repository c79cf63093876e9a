import { ROUTES } from '../device/routes';
import { seedHistory } from '../seedHistory';
import { createLockScreenDisplay } from './createLockScreenDisplay';
import {
  createButtonField,
  createElement,
  createSection,
  createSelectField,
  createToggleField,
} from './fields';

const REFRESH_INTERVAL_MS = 200;
const SKIP_DURATION_S = 300;
const KILL_DOWNTIME_S = 10;
const LOW_FREE_BYTES = 20e6;
const NORMAL_FREE_BYTES = 64e9;

const TIME_SCALES = [
  [0, 'Paused'],
  [1, 'Real time'],
  [10, '10×'],
  [30, '30×'],
];
const LOCATION_LEVELS = [
  ['precise', 'Precise'],
  ['approximate', 'Approximate'],
  ['denied', 'Denied'],
];

function createActions({ device, services }) {
  let isStorageLow = false;
  return {
    ...device.controls,
    getState: () => ({ ...device.controls.getState(), isStorageLow }),
    setStorageLow(value) {
      isStorageLow = value;
      services.fileSystem.setFreeBytes(value ? LOW_FREE_BYTES : NORMAL_FREE_BYTES);
      // The app checks its storage when it returns to the foreground.
      services.appState.setActive(services.appState.isActive());
    },
    /** The app shows the added rides after a reload. */
    seedHistory: options => seedHistory(services, options),
  };
}

function createRideFields(actions) {
  const { getState } = actions;
  const isRiding = () => getState().isRiding;
  return [
    createSelectField('Route', {
      options: Object.entries(ROUTES).map(([routeId, { label }]) => [routeId, label]),
      value: () => getState().routeId,
      onChange: actions.setRoute,
      isEnabled: () => !isRiding(),
    }),
    createSelectField('Speed of time', {
      options: TIME_SCALES,
      value: () => getState().timeScale,
      onChange: actions.setTimeScale,
    }),
    createToggleField('Tunnel', {
      value: () => getState().isInTunnel,
      onChange: actions.setTunnel,
    }),
    createButtonField('Ride 5 minutes', {
      onClick: () => actions.rideFor(SKIP_DURATION_S),
      isEnabled: isRiding,
    }),
    createButtonField('Slip the mount', { onClick: actions.slipMount, isEnabled: isRiding }),
  ];
}

function createPhoneFields(actions) {
  const { getState } = actions;
  return [
    createSelectField('Location', {
      options: LOCATION_LEVELS,
      value: () => getState().permissions.location ?? 'precise',
      onChange: location => actions.setPermissions({ location }),
    }),
    createToggleField('Motion allowed', {
      value: () => getState().permissions.motion !== 'denied',
      onChange: isAllowed => actions.setPermissions({ motion: isAllowed ? 'granted' : 'denied' }),
    }),
    createToggleField('Gyroscope', {
      value: () => getState().hasGyroscope,
      onChange: actions.setGyroscope,
    }),
    createToggleField('Storage almost full', {
      value: () => getState().isStorageLow,
      onChange: actions.setStorageLow,
    }),
    createToggleField('Offline', {
      value: () => !getState().isOnline,
      onChange: isOffline => actions.setOnline(!isOffline),
    }),
    createToggleField('Locked', { value: () => getState().isLocked, onChange: actions.setLocked }),
    createButtonField('Kill and relaunch', {
      onClick: () => {
        actions.skipTime(KILL_DOWNTIME_S);
        location.reload();
      },
    }),
    createButtonField('Add past rides', {
      onClick: async () => {
        await actions.seedHistory();
        location.reload();
      },
    }),
  ];
}

/**
 * Fills `element` with the controls of the simulated phone and bike. Browser tests find the same
 * actions, and `services`, on `window.preview`.
 * @param {{device: object, services: object}} preview `device` is from `createPreviewDevice`.
 */
export function mountControls(element, preview) {
  const actions = createActions(preview);
  const lockScreen = createLockScreenDisplay(preview.services);
  const rideFields = createRideFields(actions);
  const phoneFields = createPhoneFields(actions);
  const getElements = fields => fields.map(field => field.element);
  const updateFields = () =>
    [lockScreen, ...rideFields, ...phoneFields].forEach(field => field.update());

  element.append(
    createElement('h2', {}, 'Simulator'),
    createElement('p', {}, 'A simulated bike sets off when you tap Start.'),
    lockScreen.element,
    createSection('Bike', ...getElements(rideFields)),
    createSection('Phone settings', ...getElements(phoneFields)),
  );
  updateFields();
  setInterval(updateFields, REFRESH_INTERVAL_MS);
  window.preview = { ...actions, services: preview.services };
}
