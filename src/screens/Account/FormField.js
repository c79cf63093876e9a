import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldButton } from '../../components/FieldButton';
import { TextField } from '../../components/TextField';

/** A TextField bound to a form. Spread an entry of FIELDS into it. */
export function FormField({ control, name, validate, isSecret = false, ...inputProps }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={isSecret && !isRevealed}
      trailing={
        isSecret && (
          <FieldButton
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'social.fields.hidePassword' : 'social.fields.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )
      }
      {...inputProps}
    />
  );
}
