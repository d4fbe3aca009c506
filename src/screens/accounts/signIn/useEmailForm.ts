import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { z } from 'zod';
import {
  credentialsSchema,
  newCredentialsSchema,
  type Credentials,
} from '../../../domain/accounts/forms';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useFormatter } from '../../../i18n/useFormatter';
import {
  requestPasswordReset,
  signInWithEmail,
  signUpWithEmail,
} from '../../../services/accounts';

const SCHEMAS_BY_MODE = {
  signIn: credentialsSchema,
  signUp: newCredentialsSchema,
  reset: credentialsSchema.extend({ password: z.string() }),
};

type EmailMode = keyof typeof SCHEMAS_BY_MODE;

/** One form serves sign-in, sign-up and password reset, so that the address is typed once. */
export function useEmailForm() {
  const { language } = useFormatter();
  const { clients } = useRuntime();
  const [mode, setMode] = useState<EmailMode>('signIn');
  const form = useSchemaForm(SCHEMAS_BY_MODE[mode], {
    email: '',
    password: '',
  });

  const request = useMutation({
    mutationFn(credentials: Credentials) {
      switch (mode) {
        case 'signIn':
          return signInWithEmail(clients, credentials);
        case 'signUp':
          return signUpWithEmail(clients, credentials);
        case 'reset':
          return requestPasswordReset(clients, credentials.email, language);
      }
    },
  });

  function changeMode(newMode: EmailMode) {
    setMode(newMode);
    form.reset(form.getValues());
    request.reset();
  }

  const submitForm = form.handleSubmit(credentials =>
    request.mutate(credentials),
  );
  return { mode, changeMode, form, request, submitForm };
}
