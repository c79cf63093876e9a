import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Notice } from '../../components/Notice';
import { useServices } from '../../data/ServicesContext';
import { useFormatter } from '../../data/settings';
import { MIN_FREE_BYTES_TO_START } from '../../recording/limits';

const PERMISSION_REQUESTS = {
  location_denied: permissions => permissions.requestLocation(),
  location_approximate: permissions => permissions.requestLocation(),
  motion_denied: permissions => permissions.requestMotion(),
};

/** Says why a ride cannot start. `onChange` is called when that may have changed. */
export function BlockerNotice({ blocker, onChange }) {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const size = useFormatter().formatBytes(MIN_FREE_BYTES_TO_START).text;
  const requestPermission = PERMISSION_REQUESTS[blocker];

  const logFailure = error => console.warn(`Could not resolve ${blocker}`, error);
  const handleAllow = () => requestPermission(permissions).then(onChange, logFailure);
  const handleOpenSettings = () => permissions.openSettings().catch(logFailure);

  // Both buttons: iOS lists a permission in its settings only after the app has asked for it.
  return (
    <Notice
      kind="error"
      title={t(`recording.mountCheck.blockers.${blocker}.title`)}
      message={t(`recording.mountCheck.blockers.${blocker}.message`, { size })}
    >
      {requestPermission && (
        <ButtonRow>
          <Button
            isCompact
            variant="secondary"
            label={t('recording.mountCheck.allow')}
            onPress={handleAllow}
          />
          <Button isCompact label={t('common.openSettings')} onPress={handleOpenSettings} />
        </ButtonRow>
      )}
    </Notice>
  );
}
