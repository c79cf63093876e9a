import { useTranslation } from 'react-i18next';
import { useFormatter } from '../data/settings';
import { Notice } from './Notice';

/** Says why a backup, restore or export failed. `transfer` comes from `useFileTransfer`. */
export function TransferErrorNotice({ transfer: { kind, error } }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatter();
  const { path, missingBytes = 0 } = error.details;
  const messageKeys = [`backup.errors.${kind}.${error.reason}`, `backup.errors.${kind}.unknown`];

  return (
    <Notice
      kind="error"
      title={t(`backup.errors.${kind}.title`)}
      message={t(error.reason === 'no_space' ? 'backup.errors.noSpace' : messageKeys, {
        path,
        size: formatBytes(Math.max(missingBytes, 1e6)).text,
      })}
    />
  );
}
