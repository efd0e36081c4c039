import { zodResolver } from '@hookform/resolvers/zod';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { formatApiError, getErrorField } from '@/services/api/formatApiError';

type Options<Values, Request> = {
  schema: z.ZodType<Request, Values>;
  defaultValues: DefaultValues<Values>;
  send: (request: Request) => Promise<void>;
};

type Result<Values extends FieldValues, Request> = {
  form: UseFormReturn<Values, unknown, Request>;
  submitForm: () => void;
  isSubmitting: boolean;
  /** The server's refusal, unless it concerns one field and is shown there. */
  error: string | undefined;
};

/** A form that is sent to the server. Its fields are named as in the request. */
export function useRequestForm<Values extends FieldValues, Request extends FieldValues>({
  schema,
  defaultValues,
  send,
}: Options<Values, Request>): Result<Values, Request> {
  const { t } = useTranslation();
  const form = useForm<Values, unknown, Request>({ resolver: zodResolver(schema), defaultValues });
  const { isSubmitting, errors } = form.formState;

  async function sendRequest(request: Request): Promise<void> {
    try {
      await send(request);
    } catch (error) {
      const field = getErrorField(error);
      const name = field && field in request ? (field as Path<Values>) : 'root';
      form.setError(name, { message: formatApiError(t, error) }, { shouldFocus: true });
    }
  }

  function submitForm(): void {
    // The keyboard's Go key stays enabled during a request.
    if (!isSubmitting) void form.handleSubmit(sendRequest)();
  }

  return { form, submitForm, isSubmitting, error: errors.root?.message };
}
