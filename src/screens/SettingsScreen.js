import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import MapPinHouse from 'lucide-react-native/icons/map-pin-house';
import Mountain from 'lucide-react-native/icons/mountain-snow';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText } from '../components/AppText';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { SectionHeader } from '../components/SectionHeader';
import { SegmentedControl } from '../components/SegmentedControl';
import { SwitchRow } from '../components/SwitchRow';
import { useServices } from '../data/ServicesContext';
import { useAccount } from '../data/session';
import { changeSettings, useFormatter, useSettings } from '../data/settings';
import { SAMPLE_RIDE_ID } from '../storage/sampleRide';
import { DeleteAllDataDialog } from './Settings/DeleteAllDataDialog';
import { StorageRow } from './Settings/StorageRow';
import { TrimSetting } from './Settings/TrimSetting';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { config } = useServices();
  const settings = useSettings();
  const { units, formatDate } = useFormatter();
  const account = useAccount();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  const unitOptions = [
    { value: 'metric', label: t('common.units.kilometersPerHour') },
    { value: 'imperial', label: t('common.units.milesPerHour') },
  ];

  function saveSettings(changes) {
    dispatch(changeSettings(changes)).then(
      () => setHasSaveFailed(false),
      () => setHasSaveFailed(true),
    );
  }

  return (
    <Screen
      isTab
      title={t('common.tabs.settings')}
      footer={hasSaveFailed && <Notice kind="error" message={t('common.saveFailed')} />}
    >
      <ListGroup>
        <ListRow
          title={t('settings.units')}
          trailing={
            <SegmentedControl
              label={t('settings.units')}
              options={unitOptions}
              value={units}
              onChange={value => saveSettings({ units: value })}
              style={styles.units}
            />
          }
        />
        <SwitchRow
          title={t('settings.firmMountDefault')}
          subtitle={t('settings.firmMountHint')}
          isOn={settings.firmMountDefault}
          onChange={firmMountDefault => saveSettings({ firmMountDefault })}
        />
      </ListGroup>

      <SectionHeader title={t('settings.sharing')} />
      <ListGroup>
        <ListRow
          icon={UserRound}
          title={t('settings.account')}
          subtitle={
            account ? t('settings.signedIn', { handle: account.handle }) : t('settings.signedOut')
          }
          onPress={() => navigation.navigate('Account')}
        />
        <ListRow
          icon={MapPinHouse}
          title={t('settings.privacyZones')}
          subtitle={t('settings.privacyZonesHint')}
          onPress={() => navigation.navigate('PrivacyZones')}
        />
        <TrimSetting trimM={settings.trimM} onChange={trimM => saveSettings({ trimM })} />
      </ListGroup>

      <SectionHeader title={t('settings.data')} />
      <ListGroup>
        <ListRow
          icon={ArchiveRestore}
          title={t('settings.backup')}
          subtitle={
            settings.lastBackupAt
              ? t('settings.lastBackup', { date: formatDate(settings.lastBackupAt, 'full') })
              : t('settings.noBackup')
          }
          onPress={() => navigation.navigate('Backup')}
        />
        <StorageRow />
        <ListRow
          isDestructive
          icon={Trash}
          title={t('settings.deleteAll')}
          onPress={() => setIsDeleteDialogOpen(true)}
        />
      </ListGroup>

      <SectionHeader title={t('settings.about')} />
      <ListGroup>
        <ListRow
          icon={Mountain}
          title={t('rides.openSample')}
          onPress={() => navigation.navigate('RideSummary', { rideId: SAMPLE_RIDE_ID })}
        />
        <ListRow
          icon={ShieldCheck}
          title={t('settings.safetyNotice')}
          onPress={() => navigation.navigate('SafetyNotice')}
        />
        <ListRow
          icon={Scale}
          title={t('settings.licences')}
          onPress={() => navigation.navigate('Licences')}
        />
      </ListGroup>
      <AppText variant="label" tone="secondaryText" style={styles.version}>
        {t('settings.version', { version: config.appVersion })}
      </AppText>

      {isDeleteDialogOpen && <DeleteAllDataDialog onClose={() => setIsDeleteDialogOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  units: { minWidth: 150 },
  version: { textAlign: 'center', paddingVertical: 12 },
});
