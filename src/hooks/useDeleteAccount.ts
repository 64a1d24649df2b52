import { useMutation } from '@tanstack/react-query';
import { useApi } from '@/src/context/api-context';
import { useBilling } from '@/src/context/BillingProvider';
import { endSession } from '@/src/context/session-store';
import { messageOf } from '@/src/utils/api-problem';
import { confirm } from '@/src/utils/confirm';
import { reportError } from '@/src/utils/crash-reports';
import { requireOnline } from '@/src/utils/require-online';
import { showToast } from '@/src/utils/toast';
import { forgetAllUnsent } from '@/src/utils/unsent-purchases';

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
