import { useTranslation } from 'react-i18next';

import type { Direction } from '@/api/predictions';
import { Chip } from '@/components/common';

export const DIRECTION_COLORS = { up: 'positive', down: 'negative' } as const;

interface DirectionChipProps {
  direction: Direction;
  /** Adds the size after the direction. */
  lots?: number;
}

export function DirectionChip({ direction, lots }: DirectionChipProps) {
  const { t } = useTranslation();
  const name = t(`trading.direction.${direction}`);

  return (
    <Chip
      icon={`caret-${direction}`}
      color={DIRECTION_COLORS[direction]}
      label={lots ? `${name} · ${t('trading.lots', { count: lots })}` : name}
    />
  );
}
