import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/common';
import { useIsOnline } from '@/hooks/app/useDeviceState';
import { colors, spacing } from '@/theme';

const BUTTON_SIZE = 56;

/** The bottom padding that keeps a list's last row clear of the button. */
export const COMPOSE_BUTTON_INSET = BUTTON_SIZE + 2 * spacing.lg;

export function ComposeButton({ pairCode }: { pairCode?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  return (
    <IconButton
      variant="plain"
      icon="create"
      iconSize={24}
      color="textOnPrimary"
      label={t('community.compose.open')}
      disabled={!isOnline}
      onPress={() => navigation.navigate('Compose', { pairCode })}
      style={[styles.button, !isOnline && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    backgroundColor: colors.primary,
    boxShadow: `0 6px 16px ${colors.backdrop}`,
  },
  disabled: { backgroundColor: colors.surfaceElevated },
});
