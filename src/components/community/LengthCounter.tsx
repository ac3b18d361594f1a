import { useTranslation } from 'react-i18next';

import { Text } from '@/components/common';
import type { BodyValidation } from '@/hooks/community/postBody';

export function LengthCounter({ length, maxLength, status }: BodyValidation) {
  const { t } = useTranslation();

  return (
    <Text
      aria-label={t('community.form.length', { length, maxLength })}
      variant="caption"
      color={status === 'tooLong' ? 'negative' : 'textTertiary'}
      align="right"
      tabular
    >
      {length}/{maxLength}
    </Text>
  );
}
