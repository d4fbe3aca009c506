import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { translateIssue } from '../i18n/translateIssue';
import { useFormatter } from '../i18n/useFormatter';

/** Returns a form that validates with a domain schema and shows translated messages. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
) {
  const { t } = useFormatter();
  return useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: issue => translateIssue(issue, t) }),
    defaultValues,
    mode: 'onTouched',
    // `FormScrollView` scrolls to the first error, which may not be a text input.
    shouldFocusError: false,
  });
}
