import { useNavigation } from '@react-navigation/native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Notice } from '../../components/Notice';
import { dismissBackupReminder, useBackupStatus } from '../../data/fileTransfers';
import { spacing } from '../../theme/dimensions';

export function BackupReminder() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { isReminderDue, newRideCount } = useBackupStatus();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  const handleDismiss = () => dispatch(dismissBackupReminder()).catch(() => setHasSaveFailed(true));

  if (!isReminderDue) {
    return null;
  }

  return (
    <View style={styles.reminder}>
      <Notice
        icon={ShieldAlert}
        title={t('backup.reminder.title', { count: newRideCount })}
        message={t(hasSaveFailed ? 'common.saveFailed' : 'backup.reminder.message')}
      >
        <ButtonRow>
          <Button
            isCompact
            variant="plain"
            label={t('backup.reminder.dismiss')}
            onPress={handleDismiss}
          />
          <Button
            isCompact
            label={t('backup.reminder.open')}
            onPress={() => navigation.navigate('Backup')}
          />
        </ButtonRow>
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  reminder: { paddingBottom: spacing.cardGap },
});
