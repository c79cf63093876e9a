import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogIn from 'lucide-react-native/icons/log-in';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { i18n } from '../i18n/i18n';
import { Button } from './Button';
import { ErrorState } from './ErrorState';
import { Notice } from './Notice';

/** For a screen that knows from `useIsOnline` that a request would fail. */
export const OFFLINE_ERROR = { kind: 'offline' };
/** For a screen that finds the session ended. */
export const SIGNED_OUT_ERROR = { kind: 'unauthorized' };

const ICONS = { offline: WifiOff, timeout: Clock, unauthorized: LogIn };

/** The icon, title and message for a failed server call. A refusal keeps the server's message. */
export function describeServerError({ kind = 'unexpected', message }) {
  return {
    icon: ICONS[kind] ?? CloudOff,
    title: i18n.t(`sharing.serverError.${kind}.title`),
    message: kind === 'refused' ? message : i18n.t(`sharing.serverError.${kind}.message`),
  };
}

/** A failed server call in place of a screen's content. */
export function ServerErrorState({ error, onRetry }) {
  return <ErrorState {...describeServerError(error)} onRetry={onRetry} />;
}

/** A failed server call beside the content or form that it concerns. */
export function ServerErrorNotice({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <Notice kind="error" {...describeServerError(error)}>
      {onRetry && (
        <Button isCompact variant="secondary" label={t('common.retry')} onPress={() => onRetry()} />
      )}
    </Notice>
  );
}
