import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { countRidesSince, isBackupReminderDue } from '../storage/backup/backupReminder';
import { restoreBackup } from '../storage/backup/restoreBackup';
import { saveBackup } from '../storage/backup/saveBackup';
import { createTaskQueue } from '../storage/createTaskQueue';
import { exportRide } from '../storage/export/exportRide';
import { assertNotCancelled, removeTransferFiles } from '../storage/fileTransfer';
import { analyzePendingRides } from './analysisJobs';
import { loadRides, useRides } from './rides';
import { changeSettings, loadSettings, useSettings } from './settings';

const PROGRESS_STEP_COUNT = 100;
const IDLE_TRANSFER = { kind: null, isRunning: false, progress: 0, result: null, error: null };

// Transfers share one working directory, and a cancelled one may still be cleaning up.
const enqueueTransfer = createTaskQueue();

export const backUpData = controls => async (dispatch, _, services) => {
  const result = await saveBackup(services, controls);
  await dispatch(loadSettings());
  return result;
};

export const restoreData = controls => async (dispatch, _, services) => {
  const pickedFile = await services.filePicker.pickFile();
  if (!pickedFile) {
    return null;
  }
  try {
    return await restoreBackup(services, pickedFile, controls);
  } finally {
    await Promise.all([dispatch(loadSettings()), dispatch(loadRides())]);
    dispatch(analyzePendingRides());
  }
};

/** Takes the options of `exportRide`, and `destination`: 'share' or 'save'. */
export const sendExport =
  ({ destination, ...options }) =>
  async (_dispatch, _getState, services) => {
    const file = await exportRide(services, options);
    assertNotCancelled(options.signal);
    if (destination === 'share') {
      return (await services.fileShare.shareFile(file)) ? { destination } : null;
    }
    try {
      return (await services.filePicker.saveFile(file)) ? { destination } : null;
    } finally {
      await removeTransferFiles(services.fileSystem);
    }
  };

/** Removes an export that was shared, and what a transfer that was killed left. Never rejects. */
export const clearTransferCache = () => (_dispatch, _getState, services) =>
  enqueueTransfer(() => removeTransferFiles(services.fileSystem)).catch(error =>
    console.warn('Could not remove the transfer files', error),
  );

function describeError(error) {
  console.warn('File transfer failed', error);
  return { reason: error.reason ?? 'unknown', details: error.details ?? {} };
}

/**
 * Runs one of the thunks above and tracks it. Unmounting cancels it. `result` is null when the
 * rider dismissed a system dialog; `error` is `{reason, details}`, and null after a cancellation.
 * `startTransfer(kind, createThunk)` passes `{onProgress, signal}` to `createThunk`.
 */
export function useFileTransfer() {
  const dispatch = useDispatch();
  const [transfer, setTransfer] = useState(IDLE_TRANSFER);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function onProgress(fraction) {
    const progress = Math.floor(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT;
    // On Android the library's progress restarts for each directory, so it is kept from falling.
    setTransfer(current => (progress > current.progress ? { ...current, progress } : current));
  }

  async function startTransfer(kind, createThunk) {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setTransfer({ ...IDLE_TRANSFER, kind, isRunning: true });
    try {
      const result = await enqueueTransfer(() => dispatch(createThunk({ onProgress, signal })));
      setTransfer({ ...IDLE_TRANSFER, kind, result });
    } catch (error) {
      setTransfer({ ...IDLE_TRANSFER, kind, error: signal.aborted ? null : describeError(error) });
    }
  }

  return {
    ...transfer,
    startTransfer,
    cancelTransfer: () => controllerRef.current?.abort(),
    clearOutcome: () => setTransfer(IDLE_TRANSFER),
  };
}

/** `newRideCount` is the number of rides that started after the last backup. */
export function useBackupStatus() {
  const rides = useRides();
  const settings = useSettings();
  return {
    lastBackupAt: settings.lastBackupAt,
    rideCount: rides.length,
    newRideCount: countRidesSince(rides, settings.lastBackupAt),
    isReminderDue: isBackupReminderDue(rides, settings),
  };
}

export const dismissBackupReminder = () => (dispatch, _, services) =>
  dispatch(changeSettings({ backupReminderDismissedAt: services.clock.now() }));
