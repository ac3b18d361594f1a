import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api/types';
import { Avatar, Column, Row, Text, Touchable } from '@/components/common';
import { spacing } from '@/theme';

interface ProfileRowProps extends PropsWithChildren {
  profile: Schemas['ProfileSummary'];
  /** Follows the level. */
  detail?: ReactNode;
}

/** A list row that opens `profile`. `children` are its trailing button. */
export function ProfileRow({ profile, detail, children }: ProfileRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Row>
      <Touchable
        onPress={() => navigation.navigate('Profile', { userId: profile.id })}
        style={styles.link}
      >
        <Avatar userId={profile.id} nickname={profile.nickname} />
        <Column grow>
          <Text weight="semibold" numberOfLines={1}>
            {profile.nickname}
          </Text>
          <Row wrap>
            <Text variant="footnote" color="textSecondary">
              {t('common.level', { level: profile.level })}
            </Text>
            {detail}
          </Row>
        </Column>
      </Touchable>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
});
