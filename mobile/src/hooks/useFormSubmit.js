import { useState } from 'react';

/** Submits a react-hook-form `form` to `act`. A refusal goes under the field it names, or in `error`. */
export function useFormSubmit(form, act) {
  const [error, setError] = useState(null);
  const { isSubmitting } = form.formState;

  const attempt = form.handleSubmit(async (values) => {
    setError(null);
    try {
      await act(values);
    } catch (problem) {
      if (problem.field in values) {
        form.setError(problem.field, { message: problem.code }, { shouldFocus: true });
      } else setError(problem);
    }
  });

  function submit(event) {
    event?.preventDefault?.();
    if (!isSubmitting) attempt();
  }
  return { submit, error, isBusy: isSubmitting };
}
