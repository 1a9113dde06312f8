import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useServices } from '../contexts/servicesContext';

export function useSignOut(): { signOut(): void; unsentCount(): number } {
  const { signOut, queue, onFault } = useServices();
  return { signOut: useCallback(() => void signOut.now().catch(onFault), [signOut, onFault]), unsentCount: queue.waitingCount };
}

export function useSignOutOthers(): UseMutationResult<unknown, Error, void> {
  const { api } = useServices();
  return useMutation({ mutationFn: () => api.call('POST /auth/logout-others') });
}

export function useAccountDeletion(): UseMutationResult<void, Error, void> {
  const { api, i18n, session, toasts } = useServices();
  return useMutation({
    async mutationFn() {
      await session.end(() => api.call('DELETE /account'));
      toasts.show({ tone: 'success', text: i18n.t('account.deletion.done') });
    },
  });
}
