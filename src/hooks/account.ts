import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import * as z from 'zod';
import { codeField, newPasswordField, passwordField } from '@/common/api/auth';
import { useApi } from '@/src/context/api-context';
import { useBilling } from '@/src/context/BillingProvider';
import { endSession } from '@/src/context/session-store';
import { isRefusal, messageOf } from '@/src/utils/api-problem';
import { confirm } from '@/src/utils/confirm';
import { reportError } from '@/src/utils/crash-reports';
import { requireOnline } from '@/src/utils/require-online';
import { showToast } from '@/src/utils/toast';
import { forgetAllUnsent } from '@/src/utils/unsent-purchases';
import { useSignIn } from './sign-in';

/** How the user shows that the account is theirs. */
type Proof = 'code' | 'currentPassword';

const SCHEMAS = {
  unchosen: z.object({ password: newPasswordField, proof: z.string() }),
  code: z.object({ password: newPasswordField, proof: codeField }),
  currentPassword: z.object({ password: newPasswordField, proof: passwordField }),
};

interface PasswordForm {
  control: Control<z.infer<(typeof SCHEMAS)[Proof]>>;
  /** Null until a code is sent or the current password is chosen. */
  proof: Proof | null;
  askForCode: () => void;
  askForCurrentPassword: () => void;
  save: () => void;
  /** A failure that belongs to no field. */
  failure: string | undefined;
  hasUnsavedInput: boolean;
  isSendingCode: boolean;
  isSaving: boolean;
  isSaved: boolean;
}

export function usePasswordForm(email: string): PasswordForm {
  const api = useApi();
  const { sendCode } = useSignIn();
  const [proof, setProof] = useState<Proof | null>(null);
  const [isSaved, setIsSaved] = useState(false);
  const { control, handleSubmit, setError, getValues, reset, formState } = useForm({
    resolver: zodResolver(SCHEMAS[proof ?? 'unchosen']),
    defaultValues: { password: '', proof: '' },
  });
  const { errors, isDirty, isSubmitting } = formState;

  function askFor(chosen: Proof): void {
    reset({ password: getValues('password'), proof: '' }, { keepDefaultValues: true });
    setProof(chosen);
  }

  function showFailure(error: unknown): void {
    const field = isRefusal(error, 'confirmation_failed') ? 'proof' : 'root';
    setError(field, { message: messageOf(error) });
  }

  const codeRequest = useMutation({
    mutationFn: () => sendCode(email),
    onSuccess: () => {
      if (proof === 'code') showToast('A new code is on its way.', 'success');
      askFor('code');
    },
    onError: showFailure,
  });

  function requestCode(): void {
    if (!codeRequest.isPending && requireOnline()) codeRequest.mutate();
  }

  const send = handleSubmit(async (values) => {
    if (!proof || !requireOnline()) return;
    const body = { password: values.password, [proof]: values.proof };
    await api
      .request('PUT', '/account/password', { body })
      .then(() => setIsSaved(true), showFailure);
  });

  return {
    control,
    proof,
    askForCode: proof ? requestCode : () => void handleSubmit(requestCode)(),
    askForCurrentPassword: () => askFor('currentPassword'),
    save: () => void (isSubmitting || send()),
    failure: errors.root?.message,
    hasUnsavedInput: isDirty && !isSaved,
    isSendingCode: codeRequest.isPending,
    isSaving: isSubmitting,
    isSaved,
  };
}

export function useDeleteAccount(): { askToDelete: () => Promise<void>; isDeleting: boolean } {
  const api = useApi();
  const { userId } = useBilling();
  const { mutate, isPending } = useMutation({
    mutationFn: () => api.request('DELETE', '/account'),
    onSuccess: async () => {
      await forgetAllUnsent(userId).catch(reportError);
      endSession();
      showToast('Your account has been deleted.', 'success');
    },
    onError: (error) => showToast(messageOf(error)),
  });

  async function askToDelete(): Promise<void> {
    if (!requireOnline()) return;
    const confirmed = await confirm({
      title: 'Delete your account?',
      message:
        'Your positions and scans are deleted for good.\n\n' +
        'This does not cancel a subscription: the store goes on billing you until you cancel it ' +
        'under Manage Subscriptions.',
      confirmLabel: 'Delete',
    });
    if (confirmed) mutate();
  }

  return { askToDelete, isDeleting: isPending };
}
