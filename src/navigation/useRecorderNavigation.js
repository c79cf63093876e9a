import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useRecorderState } from '../data/recording';
import { loadRides } from '../data/rides';
import { useServices } from '../data/ServicesContext';

/**
 * Makes the screens follow the recorder, which also starts and ends rides by itself: a ride in
 * progress is the only screen, and a ride that has ended opens its processing.
 * @param {object|null} navigation The navigation container, or null until it is ready.
 */
export function useRecorderNavigation(navigation) {
  const dispatch = useDispatch();
  const { recorder } = useServices();
  const { rideId, finishedRideId } = useRecorderState();

  useEffect(() => {
    if (navigation && rideId) {
      navigation.reset({ routes: [{ name: 'Recording' }] });
    }
  }, [navigation, rideId]);

  useEffect(() => {
    async function openFinishedRide() {
      try {
        await dispatch(loadRides());
      } catch (error) {
        console.warn(`Could not list finished ride ${finishedRideId}`, error);
      }
      if (recorder.getState().finishedRideId === finishedRideId) {
        recorder.clearFinishedRide();
        navigation.reset({
          routes: [{ name: 'Tabs' }, { name: 'Processing', params: { rideId: finishedRideId } }],
        });
      }
    }
    if (navigation && finishedRideId) {
      openFinishedRide();
    }
  }, [dispatch, navigation, recorder, finishedRideId]);
}
