import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  Icon,
  Text,
  type TextProps,
  Touchable,
  type TouchableProps,
} from '@/components/common';
import { Sheet } from '@/components/layout';
import type glossary from '@/i18n/locales/en/glossary.json';
import { sizes, spacing } from '@/theme';

export type GlossaryTerm = keyof typeof glossary;

/** Makes its children explain a glossary `term` on a tap. */
export function TermButton({ term, style, ...props }: TouchableProps & { term: GlossaryTerm }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const name = t(`glossary.${term}.name`);

  return (
    <>
      <Touchable
        accessibilityHint={t('trading.term.hint', { name })}
        onPress={() => setIsOpen(true)}
        style={[styles.button, style]}
        {...props}
      />
      {isOpen && (
        <Sheet title={name} onClose={() => setIsOpen(false)}>
          <Text>{t(`glossary.${term}.definition`)}</Text>
          <Card variant="inset" gap="xs">
            <Text variant="footnote" weight="semibold" color="primary">
              {t('trading.term.example')}
            </Text>
            <Text color="textSecondary">{t(`glossary.${term}.example`)}</Text>
          </Card>
          <Button
            variant="secondary"
            label={t('trading.term.dismiss')}
            onPress={() => setIsOpen(false)}
          />
        </Sheet>
      )}
    </>
  );
}

/** A label with a question mark, which explains a glossary `term` on a tap. */
export function TermLabel({ term, ...props }: TextProps & { term: GlossaryTerm }) {
  return (
    <TermButton term={term}>
      <Text color="textSecondary" shrink {...props} />
      <Icon name="help-circle-outline" color="textTertiary" size={15} />
    </TermButton>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the touch target from adding height to a line of text.
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
  },
});
