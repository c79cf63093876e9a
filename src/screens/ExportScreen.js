import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { ListGroup } from '../components/ListGroup';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { SwitchRow } from '../components/SwitchRow';
import { TransferErrorNotice } from '../components/TransferErrorNotice';
import { TransferProgress } from '../components/TransferProgress';
import { sendExport, useFileTransfer } from '../data/fileTransfers';
import { useSharePreview } from '../data/privacy';
import { useRide } from '../data/rides';
import { useFormatter } from '../data/settings';
import { ExportMap } from './Export/ExportMap';
import { FormatPicker } from './Export/FormatPicker';

/** The text key of the reason why the file would be empty, or null. */
function findEmptyReason({ ride, format, isTrimmed, preview }) {
  if (format === 'corners' && ride.cornerCount === 0) {
    return 'noCorners';
  }
  if (!isTrimmed || !preview) {
    return null;
  }
  if (!preview.sharedRide) {
    return 'nothingLeft';
  }
  return format === 'corners' && preview.sharedRide.corners.length === 0 ? 'noCornersLeft' : null;
}

export function ExportScreen({ route }) {
  const { t } = useTranslation();
  const { units } = useFormatter();
  const ride = useRide(route.params.rideId);
  const { data: preview } = useSharePreview(ride);
  const transfer = useFileTransfer();
  const [choices, setChoices] = useState({ format: 'gpx', isTrimEnabled: true });
  const { format, isTrimEnabled } = choices;
  const isTrimmed = isTrimEnabled && format !== 'samples';
  const emptyReason = findEmptyReason({ ride, format, isTrimmed, preview });
  const header = { title: t('backup.export.title'), subtitle: ride.name };

  function changeChoices(changes) {
    setChoices({ ...choices, ...changes });
    transfer.clearOutcome();
  }

  function startExport(destination) {
    const options = { ride, format, isTrimmed, units, destination };
    transfer.startTransfer('export', controls => sendExport({ ...options, ...controls }));
  }

  if (transfer.isRunning) {
    return (
      <Screen {...header}>
        <TransferProgress transfer={transfer} />
      </Screen>
    );
  }

  // Messages sit with the buttons, so that a small screen cannot scroll a warning out of view.
  function renderNotice() {
    if (transfer.error) {
      return <TransferErrorNotice transfer={transfer} />;
    }
    if (transfer.result?.destination === 'save') {
      return <Notice kind="success" message={t('backup.export.saved')} />;
    }
    if (emptyReason) {
      return <Notice message={t(`backup.export.${emptyReason}`)} />;
    }
    const warningKey = format === 'samples' ? 'samplesWarning' : 'untrimmed';
    return !isTrimmed && <Notice kind="warning" message={t(`backup.export.${warningKey}`)} />;
  }

  const footer = (
    <>
      {renderNotice()}
      <ButtonRow>
        <Button
          variant="secondary"
          icon={Download}
          label={t('backup.export.save')}
          disabled={emptyReason !== null}
          onPress={() => startExport('save')}
        />
        <Button
          icon={Share2}
          label={t('backup.export.share')}
          disabled={emptyReason !== null}
          onPress={() => startExport('share')}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen {...header} footer={footer}>
      <ExportMap rideId={ride.id} preview={preview} isTrimmed={isTrimmed} />
      <FormatPicker format={format} onChange={value => changeChoices({ format: value })} />
      {format !== 'samples' && (
        <ListGroup>
          <SwitchRow
            icon={ShieldCheck}
            title={t('backup.export.trim')}
            subtitle={t('backup.export.trimHint')}
            isOn={isTrimEnabled}
            onChange={isOn => changeChoices({ isTrimEnabled: isOn })}
          />
        </ListGroup>
      )}
    </Screen>
  );
}
