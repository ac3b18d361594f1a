import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { Direction, LotCount } from '@/api/predictions';

export interface OrderDraft {
  id: string;
  direction: Direction | null;
  lots: LotCount;
}

export type UpdateOrderDraft = (changes: Partial<Omit<OrderDraft, 'id'>>) => void;

/** The id changes only with the order, so sending the same order twice opens one prediction. */
export function useOrderDraft(): [OrderDraft, UpdateOrderDraft] {
  const [draft, setDraft] = useState<OrderDraft>(() => ({
    id: randomUUID(),
    direction: null,
    lots: 1,
  }));

  const updateDraft: UpdateOrderDraft = ({ direction = draft.direction, lots = draft.lots }) => {
    if (direction !== draft.direction || lots !== draft.lots)
      setDraft({ id: randomUUID(), direction, lots });
  };

  return [draft, updateDraft];
}
