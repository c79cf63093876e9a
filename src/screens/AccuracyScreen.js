import Gauge from 'lucide-react-native/icons/gauge';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import Satellite from 'lucide-react-native/icons/satellite';
import { useTranslation } from 'react-i18next';
import { AccuracyCard } from '../components/AccuracyCard';
import { AppText } from '../components/AppText';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { PendingRideScreen } from '../components/PendingRideScreen';
import { Screen } from '../components/Screen';
import { SectionHeader } from '../components/SectionHeader';
import { useRideOverview } from '../data/rideAnalysis';
import { useRide } from '../data/rides';

const ESTIMATE_ICONS = { gyro: Rotate3d, kinematic: Gauge, course: Satellite };

const formatPercent = share => `${Math.round(share * 100)}%`;
const formatDegrees = angleDeg => `${angleDeg.toFixed(1)}°`;

export function AccuracyScreen({ route }) {
  const { rideId } = route.params;
  const { t } = useTranslation();
  const ride = useRide(rideId);
  const overview = useRideOverview(rideId);
  const header = { title: t('summary.accuracy.title'), subtitle: ride?.name };

  if (!overview.data) {
    return <PendingRideScreen {...header} queries={[overview]} />;
  }

  const { accuracy, calibration } = overview.data;
  return (
    <Screen {...header}>
      <AccuracyCard score={ride.accuracyScore} accuracy={accuracy} chartHeight={140} />
      <SectionHeader title={t('summary.accuracy.comparison')} />
      <ListGroup>
        <FigureRow
          name="agreement"
          value={accuracy.agreementPct}
          formatValue={percent => formatPercent(percent / 100)}
        />
        <FigureRow name="meanDifference" value={accuracy.meanDiffDeg} formatValue={formatDegrees} />
        <FigureRow
          name="ratio"
          value={accuracy.leanRatio}
          formatValue={ratio => `${ratio.toFixed(2)}×`}
        />
      </ListGroup>
      <SectionHeader title={t('summary.accuracy.scoreParts')} />
      <ListGroup>
        <FigureRow name="residual" value={accuracy.residualDeg} formatValue={formatDegrees} />
        <FigureRow name="calibration" value={calibration.confidence} formatValue={formatPercent} />
        <FigureRow name="sensorHealth" value={accuracy.sensorHealth} formatValue={formatPercent} />
        <FigureRow name="gaps" value={accuracy.gapShare} formatValue={formatPercent} />
      </ListGroup>
      <SectionHeader title={t('summary.accuracy.estimates')} />
      <ListGroup>
        {Object.entries(ESTIMATE_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`summary.accuracy.${name}.title`)}
            subtitle={t(`summary.accuracy.${name}.message`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}

function FigureRow({ name, value, formatValue }) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={t(`summary.accuracy.${name}.title`)}
      subtitle={t(`summary.accuracy.${name}.message`)}
      trailing={
        <AppText variant="smallValue">
          {value === null ? t('common.noValue') : formatValue(value)}
        </AppText>
      }
    />
  );
}
