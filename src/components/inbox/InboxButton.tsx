import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text } from '@/components/common';
import { useUnreadCount } from '@/hooks/inbox/useInbox';
import { colors, radii, spacing } from '@/theme';

const MAX_BADGE_COUNT = 99;

export function InboxButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  const hasUnread = unreadCount > 0;

  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={
          hasUnread ? t('inbox.titleWithUnreadCount', { total: unreadCount }) : t('inbox.title')
        }
        onPress={() => navigation.navigate('Inbox')}
      />
      {hasUnread && (
        <View aria-hidden style={styles.badge}>
          <Text variant="footnote" weight="bold" color="textOnPrimary" allowFontScaling={false}>
            {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
});
