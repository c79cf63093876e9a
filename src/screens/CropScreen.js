import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ErrorState } from '../components/ErrorState';
import { LoadingState } from '../components/LoadingState';
import { Screen } from '../components/Screen';
import { TaskProgress } from '../components/TaskProgress';
import { useAnalysisJob } from '../data/analysisJobs';
import { changeCrop } from '../data/crop';
import { useRideOverview, useRideSeries } from '../data/rideAnalysis';
import { useRide } from '../data/rides';
import { CropEditor } from './Crop/CropEditor';

export function CropScreen({ navigation, route }) {
  const { rideId } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const ride = useRide(rideId);
  const job = useAnalysisJob(rideId);
  const [outcome, setOutcome] = useState(null);
  const isAnalysing = outcome === 'pending' || job?.status === 'running';
  const overview = useRideOverview(rideId);
  const series = useRideSeries(rideId, isAnalysing ? null : overview.data?.ride);

  async function handleSubmit(crop) {
    setOutcome('pending');
    const newOutcome = await dispatch(changeCrop(rideId, crop));
    if (newOutcome !== 'applied') {
      setOutcome(newOutcome);
    } else if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function renderPlaceholder() {
    if (isAnalysing) {
      return (
        <TaskProgress
          progress={job?.progress ?? 1}
          title={t('backup.crop.progressTitle')}
          message={t('backup.crop.progressMessage')}
        />
      );
    }
    const failedRead = [overview, series].find(read => read.isError);
    return failedRead ? <ErrorState onRetry={failedRead.refetch} /> : <LoadingState />;
  }

  if (isAnalysing || !overview.data || !series.data) {
    return (
      <Screen title={t('backup.crop.title')} subtitle={ride.name}>
        {renderPlaceholder()}
      </Screen>
    );
  }

  return (
    <CropEditor
      ride={ride}
      overview={overview.data}
      series={series.data}
      outcome={outcome}
      onSubmit={handleSubmit}
    />
  );
}
