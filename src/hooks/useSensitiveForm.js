import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { postSensitiveRequest } from '../store/api/sensitiveRequest.js';

/**
 * A form whose values never enter the store. `submitForm()` validates them and calls
 * `onSubmit(values)`. `postRequest(url, body)` resolves to the reply, or to null after showing the
 * failure beside its field or, if it has none, in `error`.
 */
export function useSensitiveForm({ schema, defaultValues, onSubmit }) {
  const dispatch = useDispatch();
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const [error, setError] = useState(null);
  const { isSubmitting, isDirty } = form.formState;

  async function postRequest(url, body) {
    setError(null);
    const result = await dispatch(postSensitiveRequest(url, body));
    if (!result.error) return result.data;
    const { field, message } = result.error;
    if (field in defaultValues) form.setError(field, { message });
    else setError(result.error);
    return null;
  }

  function submitForm() {
    // The keyboard's return key still works while the button is disabled.
    if (!isSubmitting) form.handleSubmit(onSubmit)();
  }

  return { ...form, isSubmitting, isDirty, error, postRequest, submitForm };
}
