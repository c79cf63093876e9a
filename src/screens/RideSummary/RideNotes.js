import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Compass from 'lucide-react-native/icons/compass';
import FileWarning from 'lucide-react-native/icons/file-x';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Vibrate from 'lucide-react-native/icons/vibrate';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useFormatter } from '../../data/settings';
import { darkColors } from '../../theme/colors';

const NOTE_ICONS = {
  mount_moved: Vibrate,
  gps_gap: MapPinOff,
  calibration_low: Compass,
  sensor_gap: CirclePause,
};
const INITIAL_NOTE_COUNT = 4;

export function RideNotes({ ride, overview }) {
  const { t } = useTranslation();
  const { formatClock, formatDuration } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const { notes } = overview;
  const visibleNotes = isExpanded ? notes : notes.slice(0, INITIAL_NOTE_COUNT);
  const isCalibrated = !notes.some(note => note.kind === 'calibration_low');

  function describeNote(note) {
    const message = t(`summary.notes.${note.kind}.message`, {
      time: formatClock((note.startT - overview.ride.startT) / 1000),
      duration: formatDuration((note.endT - note.startT) / 1000).text,
    });
    const metrics = note.affects.map(metric => t(`summary.notes.metrics.${metric}`)).join(', ');
    return `${message} ${t('summary.notes.affects', { metrics })}`;
  }

  return (
    <>
      <SectionHeader title={t('summary.notes.title')} />
      <ListGroup>
        {isCalibrated && (
          <ListRow
            icon={CircleCheck}
            iconColor={darkColors.success}
            title={t('summary.notes.calibrated.title')}
            subtitle={t('summary.notes.calibrated.message')}
          />
        )}
        {ride.isDamaged && (
          <ListRow
            icon={FileWarning}
            iconColor={darkColors.warning}
            title={t('summary.notes.damaged.title')}
            subtitle={t('summary.notes.damaged.message')}
          />
        )}
        {visibleNotes.map(note => (
          <ListRow
            key={note.id}
            icon={NOTE_ICONS[note.kind]}
            iconColor={darkColors.warning}
            title={t(`summary.notes.${note.kind}.title`)}
            subtitle={describeNote(note)}
          />
        ))}
        {visibleNotes.length < notes.length && (
          <Button
            variant="plain"
            label={t('summary.notes.showAll', { count: notes.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListGroup>
    </>
  );
}
