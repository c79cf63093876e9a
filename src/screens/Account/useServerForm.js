import { useState } from 'react';
import { useForm } from 'react-hook-form';

/**
 * A form over `fields` (entries of FIELDS) for ServerForm. `createSubmitHandler(send)` validates,
 * then calls `send` with the values of `fields`, trimmed unless secret. A rejection that names one
 * of the fields becomes that field's error, and any other becomes `serverError`.
 */
export function useServerForm(fields, initialValues) {
  const { control, formState, getValues, handleSubmit, setError, setFocus, clearErrors } = useForm({
    defaultValues: { handle: '', password: '', email: '', code: '', ...initialValues },
  });
  const [serverError, setServerError] = useState(null);

  function buildRequestBody(values) {
    return Object.fromEntries(
      fields.map(({ name, isSecret }) => [name, isSecret ? values[name] : values[name].trim()]),
    );
  }

  function showFailure(error) {
    if (fields.some(({ name }) => name === error.field)) {
      setError(error.field, { message: error.message }, { shouldFocus: true });
    } else {
      setServerError(error);
    }
  }

  const createSubmitHandler = send => () => {
    // The keyboard's action key stays enabled while a request runs.
    if (!formState.isSubmitting) {
      setServerError(null);
      handleSubmit(values => send(buildRequestBody(values)).catch(showFailure))();
    }
  };

  function clearAllErrors() {
    clearErrors();
    setServerError(null);
  }

  return {
    fields,
    control,
    isSubmitting: formState.isSubmitting,
    serverError,
    getValues,
    setFocus,
    createSubmitHandler,
    clearAllErrors,
  };
}
