import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { PendingRideScreen } from '../components/PendingRideScreen';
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
  const isAnalyzing = outcome === 'pending' || job?.status === 'running';
  const overview = useRideOverview(rideId);
  const series = useRideSeries(rideId, isAnalyzing ? null : overview.data?.ride);

  async function handleSubmit(crop) {
    setOutcome('pending');
    const newOutcome = await dispatch(changeCrop(rideId, crop));
    if (newOutcome !== 'applied') {
      setOutcome(newOutcome);
    } else if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const header = { title: t('backup.crop.title'), subtitle: ride.name };
  if (isAnalyzing) {
    return (
      <Screen {...header}>
        <TaskProgress
          progress={job?.progress ?? 1}
          title={t('backup.crop.progressTitle')}
          message={t('backup.crop.progressMessage')}
        />
      </Screen>
    );
  }
  if (!overview.data || !series.data) {
    return <PendingRideScreen {...header} queries={[overview, series]} />;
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
