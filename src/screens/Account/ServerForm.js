import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ServerErrorNotice } from '../../components/ServerError';
import { FormField } from './FormField';

/**
 * The inputs of a `useServerForm` form, its failure and its submit button, above `children`.
 * The keyboard's action key moves to the next input, and submits from the last.
 */
export function ServerForm({ form, submitLabel, onSubmit, children }) {
  const { fields, control, serverError } = form;
  const submit = form.createSubmitHandler(onSubmit);

  function renderField(field, index) {
    const nextField = fields[index + 1];
    return (
      <FormField
        key={field.name}
        control={control}
        enterKeyHint={nextField ? 'next' : 'go'}
        submitBehavior={nextField ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={nextField ? () => form.setFocus(nextField.name) : submit}
        {...field}
      />
    );
  }

  return (
    <View style={styles.form}>
      {fields.map(renderField)}
      {serverError?.kind === 'refused' ? (
        <Notice kind="error" message={serverError.message} />
      ) : (
        serverError && <ServerErrorNotice error={serverError} onRetry={submit} />
      )}
      <View style={styles.buttons}>
        <Button label={submitLabel} isLoading={form.isSubmitting} onPress={submit} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 16 },
  buttons: { gap: 4, paddingTop: 4 },
});
