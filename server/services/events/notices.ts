import type { Language } from '@loyalty/core/api/accounts';
import { type Day, formatDay } from '@loyalty/core/calendar';
import { formatCents } from '@loyalty/core/money';

export type Notice =
  | { topic: 'payment' | 'refund'; amountCents: number }
  | { topic: 'payment_failed'; amountCents: number; retryOn?: Day | null }
  | { topic: 'credit_blocked' }
  | { topic: 'new_offers'; count: number };

export const noticeText = (notice: Notice, language: Language): string => {
  const french = language === 'fr';
  const amount = 'amountCents' in notice ? formatCents(notice.amountCents, language) : '';
  switch (notice.topic) {
    case 'payment':
      return french ? `Paiement de ${amount} effectué.` : `Payment of ${amount} made.`;
    case 'refund':
      return french ? `Vous avez reçu un remboursement de ${amount}.` : `You have been refunded ${amount}.`;
    case 'payment_failed': {
      const day = notice.retryOn && formatDay(notice.retryOn, language);
      return french
        ? `Un paiement de ${amount} a échoué. ${day ? `Nous réessaierons le ${day}, ou vous pouvez` : 'Vous pouvez'} le régler dans l’application.`
        : `A payment of ${amount} failed. ${day ? `We will try again on ${day}, or you` : 'You'} can pay it in the app.`;
    }
    case 'credit_blocked':
      return french
        ? 'Le paiement différé et le paiement en 4 fois sont suspendus jusqu’au règlement de vos retards.'
        : 'Deferred payment and instalments are paused until what is overdue is paid.';
    case 'new_offers':
      if (notice.count === 1) return french ? 'Une nouvelle offre vous attend.' : 'A new offer is waiting for you.';
      return french ? `${notice.count} nouvelles offres vous attendent.` : `${notice.count} new offers are waiting for you.`;
  }
};
