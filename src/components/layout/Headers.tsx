import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, IconButton, Row, Text } from '@/components/common';
import { sizes, spacing } from '@/theme';

/** The header of a tab. `children` are its trailing buttons. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: ReactNode }>) {
  return (
    <Row style={styles.header}>
      <Column grow>
        {typeof title === 'string' ? (
          <Text role="heading" variant="title" numberOfLines={1}>
            {title}
          </Text>
        ) : (
          title
        )}
      </Column>
      {children}
    </Row>
  );
}

interface StackHeaderProps extends PropsWithChildren {
  title?: string;
  /** A picture before the title. */
  leading?: ReactNode;
  /** `close` is for a screen that slides up from the bottom. */
  backIcon?: 'back' | 'close';
}

/** The header of a pushed screen. `children` are its trailing content. */
export function StackHeader({ title, leading, backIcon = 'back', children }: StackHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Row style={[styles.header, styles.stackHeader]}>
      <IconButton
        variant="plain"
        icon={backIcon === 'back' ? 'chevron-back' : 'close'}
        iconSize={24}
        label={t(`common.${backIcon}`)}
        onPress={() => navigation.goBack()}
        style={styles.backButton}
      />
      {leading}
      <Column grow>
        {title && (
          <Text role="heading" variant="heading" numberOfLines={1}>
            {title}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget + 2 * spacing.sm, paddingHorizontal: spacing.lg },
  stackHeader: { paddingLeft: spacing.xs },
  backButton: { marginRight: -spacing.xs },
});
