import type { OtherCard } from '@loyalty/core/api/wallet';

export type CardDetails = Pick<OtherCard, 'retailer' | 'number' | 'format'>;
export type KeptCard = CardDetails & Pick<OtherCard, 'id' | 'photoUrl'>;
export type CardWrite = { op: 'add' | 'edit'; id: string; details: CardDetails } | { op: 'delete'; id: string };

/** The cards as they will be once the server has the write. It may have it already. */
export function withCardWrite(cards: readonly KeptCard[], write: CardWrite): KeptCard[] {
  const others = cards.filter(card => card.id !== write.id);
  const old = cards.find(card => card.id === write.id);
  if (write.op === 'delete' || (write.op === 'edit' && !old)) return others;
  return [...others, { id: write.id, photoUrl: null, ...old, ...write.details }];
}
