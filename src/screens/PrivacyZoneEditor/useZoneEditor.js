import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useDeleteZoneMutation, useSaveZoneMutation } from '../../data/privacy';
import { findSharesInZone } from '../../data/sharedRides';

/**
 * Saves or deletes a zone, then closes the screen. After a save it first looks for shares that
 * cross the zone; `exposure` then holds those `shares`, or the `error` of the check.
 * @param {object} [storedZone] The zone being edited; undefined for a new one.
 */
export function useZoneEditor(storedZone) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [storeZone, storeResult] = useSaveZoneMutation();
  const [removeZone] = useDeleteZoneMutation();
  const [exposure, setExposure] = useState(null);
  const [isClosed, setIsClosed] = useState(false);
  const closeEditor = () => setIsClosed(true);

  // An effect, so that the guard against losing changes has been lifted by then.
  useEffect(() => {
    if (isClosed) {
      navigation.goBack();
    }
  }, [isClosed, navigation]);

  function checkShares(zone) {
    const onRetry = () => checkShares(zone);
    return dispatch(findSharesInZone(zone)).then(
      shares => (shares.length > 0 ? setExposure({ shares }) : closeEditor()),
      error => setExposure({ error, onRetry }),
    );
  }

  async function saveZone({ name, center, radiusM }) {
    const zone = { id: storedZone?.id, name: name.trim(), ...center, radiusM };
    const { error } = await storeZone(zone);
    if (!error) {
      await checkShares(zone);
    }
  }

  async function deleteZone() {
    await removeZone(storedZone.id).unwrap();
    closeEditor();
  }

  return {
    saveZone,
    deleteZone,
    closeEditor,
    exposure: isClosed ? null : exposure,
    hasSaveFailed: storeResult.isError,
    isFinished: storeResult.isSuccess || isClosed,
  };
}
