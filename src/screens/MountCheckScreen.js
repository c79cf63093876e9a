import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { GpsIndicator } from '../components/GpsIndicator';
import { ListGroup } from '../components/ListGroup';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { SectionHeader } from '../components/SectionHeader';
import { SwitchRow } from '../components/SwitchRow';
import { useGpsQuality, useStartReadiness } from '../data/recording';
import { useServices } from '../data/ServicesContext';
import { useSettings } from '../data/settings';
import { BlockerNotice } from './MountCheck/BlockerNotice';
import { MountTips } from './MountCheck/MountTips';
import { StartButton } from './MountCheck/StartButton';

export function MountCheckScreen() {
  const { t } = useTranslation();
  const { haptics, recorder } = useServices();
  const { firmMountDefault } = useSettings();
  const [firmMount, setFirmMount] = useState(firmMountDefault);
  const [startStatus, setStartStatus] = useState('idle');
  const { data: readiness, isError, refetch } = useStartReadiness();
  const canStart = readiness?.blockers.length === 0;
  const gpsQuality = useGpsQuality(canStart);

  // Once the ride records, the navigator replaces this screen.
  async function handleStart() {
    setStartStatus('starting');
    try {
      const blockers = await recorder.start({ firmMount });
      haptics.trigger(blockers.length === 0 ? 'success' : 'warning');
      if (blockers.length > 0) {
        await refetch();
        setStartStatus('idle');
      }
    } catch (error) {
      console.warn('The recording did not start', error);
      setStartStatus('failed');
    }
  }

  const footer = (
    <>
      {startStatus === 'failed' && (
        <Notice kind="error" message={t('recording.mountCheck.startFailed')} />
      )}
      <StartButton
        isDisabled={!canStart}
        isStarting={startStatus === 'starting'}
        onPress={handleStart}
      />
    </>
  );

  return (
    <Screen
      title={t('recording.mountCheck.title')}
      actions={canStart && <GpsIndicator quality={gpsQuality} />}
      footer={footer}
    >
      {isError && (
        <Notice kind="error" message={t('recording.mountCheck.checkFailed')}>
          <Button isCompact label={t('common.retry')} onPress={refetch} />
        </Notice>
      )}
      {readiness?.blockers.map(blocker => (
        <BlockerNotice key={blocker} blocker={blocker} onChange={refetch} />
      ))}
      {canStart && readiness.areNotificationsOff && (
        <Notice message={t('recording.mountCheck.notificationsOff')} />
      )}
      <ListGroup>
        <SwitchRow
          title={t('recording.mountCheck.firmMount')}
          subtitle={t('recording.mountCheck.firmMountDetail')}
          isOn={firmMount}
          onChange={setFirmMount}
        />
      </ListGroup>
      <SectionHeader title={t('recording.mountCheck.tipsTitle')} />
      <MountTips />
    </Screen>
  );
}
