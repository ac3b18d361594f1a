import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { type PropsWithChildren, type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '@/components/common';
import { useIsOnline } from '@/hooks/app/useDeviceState';
import { colors, gradients, spacing } from '@/theme';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Replaces the default offline notice. Null shows none. */
  offlineMessage?: string | null;
  /** Lights the top of the screen. */
  glow?: boolean;
}

/** The shell of every screen. It owns the safe area, the keyboard and the offline notice. */
export function Screen({ header, footer, offlineMessage, glow, children }: ScreenProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
      {glow && <LinearGradient colors={gradients.glow} style={styles.glow} />}
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {header}
        {!isOnline && offlineMessage !== null && (
          <View style={styles.notice}>
            <Notice icon="cloud-offline" message={offlineMessage ?? t('common.offlineNotice')} />
          </View>
        )}
        <View style={styles.content}>{children}</View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 340 },
  content: { flex: 1 },
  notice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
