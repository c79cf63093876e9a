import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { EventSummary } from '../../components/EventDetail/EventSummary';
import { useFormatter } from '../../data/settings';
import { describeCorner } from './describeCorner';

export const CornerSummary = memo(function CornerSummary({ corner, brakingZone }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatAngle, formatSpeed } = formatter;

  return (
    <EventSummary
      stats={[
        {
          label: t('review.corner.maxLean'),
          value: formatAngle(corner.maxLeanDeg),
          signals: ['lean'],
        },
        {
          label: t('review.corner.entry'),
          ...formatSpeed(corner.entrySpeed),
          signals: ['speed'],
        },
        { label: t('review.corner.apex'), ...formatSpeed(corner.apexSpeed), signals: ['speed'] },
        { label: t('review.corner.exit'), ...formatSpeed(corner.exitSpeed), signals: ['speed'] },
      ]}
      sentence={describeCorner(corner, brakingZone, formatter)}
      unreliable={corner.unreliable}
    />
  );
});
