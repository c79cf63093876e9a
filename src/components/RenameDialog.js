import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';
import { TextField } from './TextField';

export const MAX_NAME_LENGTH = 80;

/** Edits a name. `onSave` receives it trimmed and may reject, which keeps the dialog and the text. */
export function RenameDialog({ title, initialName, onSave, onCancel }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { name: initialName } });
  const { field, fieldState } = useController({
    control,
    name: 'name',
    rules: { validate: name => name.trim() !== '' || t('common.nameRequired') },
  });

  return (
    <ConfirmDialog
      title={title}
      confirmLabel={t('common.save')}
      errorMessage={t('common.saveFailed')}
      onConfirm={handleSubmit(({ name }) => onSave(name.trim()))}
      onCancel={onCancel}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={t('common.name')}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
      />
    </ConfirmDialog>
  );
}
