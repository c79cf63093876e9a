import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../components/Button';
import { DeleteRideDialog } from '../components/DeleteRideDialog';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { TaskProgress } from '../components/TaskProgress';
import { analyzePendingRides, analyzeRide, useAnalysisJob } from '../data/analysisJobs';
import { useRide } from '../data/rides';
import { useFormatter } from '../data/settings';
import { FailedRide } from './Processing/FailedRide';

export function ProcessingScreen({ navigation, route }) {
  const { rideId } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const formatter = useFormatter();
  const [rideToDelete, setRideToDelete] = useState(null);
  // A deleted ride stays on screen until the screen has closed.
  const ride = useRide(rideId) ?? rideToDelete;
  const job = useAnalysisJob(rideId);
  const rideState = ride?.state;

  useEffect(() => {
    if (rideState === 'ready') {
      navigation.replace('RideSummary', { rideId });
    } else if (rideState === 'processing') {
      dispatch(analyzePendingRides());
    } else if (rideState === 'recording') {
      // Recovery could not mark the ride as ended. A ride in progress never opens this screen.
      dispatch(analyzeRide(rideId));
    }
  }, [dispatch, navigation, rideId, rideState]);

  const handleDelete = () => setRideToDelete(ride);
  const handleClose = () => navigation.goBack();

  if (!ride) {
    return (
      <Screen title="">
        <ErrorState
          title={t('recording.processing.missingTitle')}
          message={t('recording.processing.missingMessage')}
        />
      </Screen>
    );
  }

  const dateText = formatter.formatDate(ride.startedAt, 'long');

  function renderState() {
    if (job?.status === 'failed') {
      return (
        <EmptyState
          icon={TriangleAlert}
          title={t('recording.processing.errorTitle')}
          message={t('recording.processing.errorMessage')}
        >
          <Button label={t('common.retry')} onPress={() => dispatch(analyzeRide(rideId))} />
          <Button
            variant="secondary"
            label={t('recording.processing.delete')}
            onPress={handleDelete}
          />
        </EmptyState>
      );
    }
    if (rideState === 'failed' && !job) {
      return (
        <FailedRide
          failureReason={ride.failureReason}
          onDelete={handleDelete}
          onKeep={handleClose}
        />
      );
    }
    return (
      <TaskProgress
        title={t('recording.processing.title')}
        message={t('recording.processing.message')}
        label={t('recording.processing.progress')}
        progress={rideState === 'ready' ? 1 : (job?.progress ?? 0)}
      />
    );
  }

  return (
    <Screen title={ride.name} subtitle={dateText}>
      {Boolean(ride.endReason) && (
        <Notice kind="warning" message={t(`recording.endReason.${ride.endReason}`)} />
      )}
      {renderState()}
      {rideToDelete && (
        <DeleteRideDialog
          ride={rideToDelete}
          onDeleted={handleClose}
          onCancel={() => setRideToDelete(null)}
        />
      )}
    </Screen>
  );
}
