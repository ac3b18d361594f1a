import { useTranslation } from 'react-i18next';

import type { Account } from '@/api/account';
import { Chip } from '@/components/common';
import { useStamina } from '@/hooks/account/useStamina';
import { useConfig } from '@/hooks/app/useConfig';

import { TermButton } from './TermButton';

export function StaminaChip({ account }: { account: Account }) {
  const { t } = useTranslation();
  const max = useConfig().rules.max_stamina;
  const { points } = useStamina(account);

  return (
    <TermButton term="stamina" aria-label={t('trading.stamina.value', { points, max })}>
      <Chip icon="flash" color="reward" label={`${points}/${max}`} />
    </TermButton>
  );
}
