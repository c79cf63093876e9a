import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '../components/Button';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { IconButton } from '../components/IconButton';
import { LabeledSlider } from '../components/LabeledSlider';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { TextField } from '../components/TextField';
import { getZoneFrame } from '../components/zoneMap';
import { useFormatter } from '../data/settings';
import { MAX_ZONE_NAME_LENGTH, ZONE_RADIUS_RANGE_M } from '../storage/privacyStorage';
import { createStyleHook } from '../theme/createStyleHook';
import { CenterButtons } from './PrivacyZoneEditor/CenterButtons';
import { DiscardGuard } from './PrivacyZoneEditor/DiscardGuard';
import { EditorMap } from './PrivacyZoneEditor/EditorMap';
import { ExposedSharesDialog } from './PrivacyZoneEditor/ExposedSharesDialog';
import { useZoneEditor } from './PrivacyZoneEditor/useZoneEditor';

const NEW_ZONE_VALUES = { name: '', center: null, radiusM: 300 };
const RADIUS_STEP_M = 50;

const toFormValues = ({ name, lat, lon, radiusM }) => ({ name, center: { lat, lon }, radiusM });

export function PrivacyZoneEditorScreen({ route }) {
  const zone = route.params?.zone;
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatLength } = useFormatter();
  const editor = useZoneEditor(zone);
  const [frame, setFrame] = useState(() => zone && getZoneFrame(zone));
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: zone ? toFormValues(zone) : NEW_ZONE_VALUES,
  });
  const { field: name } = useController({
    control,
    name: 'name',
    rules: { validate: text => text.trim() !== '' || t('common.nameRequired') },
  });
  const { field: center } = useController({
    control,
    name: 'center',
    rules: { required: t('sharing.editor.centerRequired') },
  });
  const { field: radius } = useController({ control, name: 'radiusM' });

  const { errors, isDirty, isSubmitting } = formState;
  const errorMessage = errors.center?.message ?? (editor.hasSaveFailed && t('common.saveFailed'));

  function handleCenterSelect(position) {
    center.onChange(position);
    setFrame(getZoneFrame({ ...position, radiusM: radius.value }));
  }

  function handleRadiusComplete(radiusM) {
    if (center.value) {
      setFrame(getZoneFrame({ ...center.value, radiusM }));
    }
  }

  return (
    <Screen
      isScrollable={false}
      title={zone ? t('sharing.editor.editTitle') : t('sharing.editor.addTitle')}
      subtitle={center.value ? t('sharing.editor.moveHint') : t('sharing.editor.placeHint')}
      actions={
        zone && (
          <IconButton
            icon={Trash}
            label={t('sharing.editor.delete')}
            onPress={() => setIsConfirmingDelete(true)}
          />
        )
      }
      footer={
        <>
          {errorMessage && <Notice kind="error" message={errorMessage} />}
          <Button
            label={t('sharing.editor.save')}
            isLoading={isSubmitting}
            onPress={handleSubmit(editor.saveZone)}
          />
        </>
      }
    >
      <EditorMap
        zoneId={zone?.id}
        center={center.value}
        radiusM={radius.value}
        frame={frame}
        onPress={position =>
          center.value ? center.onChange(position) : handleCenterSelect(position)
        }
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.form}
        contentContainerStyle={styles.fields}
      >
        <CenterButtons onSelect={handleCenterSelect} />
        <TextField
          label={t('common.name')}
          placeholder={t('sharing.editor.namePlaceholder')}
          maxLength={MAX_ZONE_NAME_LENGTH}
          returnKeyType="done"
          value={name.value}
          error={errors.name?.message}
          onChangeText={name.onChange}
        />
        <LabeledSlider
          label={t('sharing.editor.radius')}
          valueText={formatLength(radius.value).text}
          minimumValue={ZONE_RADIUS_RANGE_M.min}
          maximumValue={ZONE_RADIUS_RANGE_M.max}
          step={RADIUS_STEP_M}
          value={radius.value}
          onValueChange={radiusM => radius.onChange(Math.round(radiusM))}
          onSlidingComplete={handleRadiusComplete}
        />
      </ScrollView>
      <DiscardGuard hasChanges={isDirty && !editor.isFinished} />
      {editor.exposure && <ExposedSharesDialog {...editor.exposure} onClose={editor.closeEditor} />}
      {isConfirmingDelete && !editor.isFinished && (
        <ConfirmDialog
          isDestructive
          title={t('sharing.editor.deleteTitle')}
          message={t('sharing.editor.deleteMessage', { name: zone.name })}
          confirmLabel={t('common.delete')}
          onConfirm={editor.deleteZone}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  // The map takes what is left, and gives it up when the keyboard opens.
  form: { flexGrow: 0 },
  fields: { paddingHorizontal: spacing.gutter, paddingTop: 12, gap: 14 },
}));
