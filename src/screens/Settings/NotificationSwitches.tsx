import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';

import type { NotificationKind } from '@/api/notificationSettings';
import { CardList, Column, type IconName, MenuRow, Skeleton, Text } from '@/components/common';
import { QueryContent } from '@/components/layout';
import { useIsOnline } from '@/hooks/app/useDeviceState';
import { useNotificationSettings } from '@/hooks/notifications/useNotificationSettings';
import { useNotificationToggle } from '@/hooks/settings/useNotificationToggle';
import { colors } from '@/theme';

const ROWS: { kind: NotificationKind; icon: IconName }[] = [
  { kind: 'trade_settled', icon: 'stats-chart-outline' },
  { kind: 'reply', icon: 'chatbubble-outline' },
  { kind: 'like', icon: 'heart-outline' },
  { kind: 'follow', icon: 'person-add-outline' },
  { kind: 'important_event', icon: 'calendar-outline' },
];

export function NotificationSwitches() {
  const { t } = useTranslation();
  const query = useNotificationSettings();

  function renderRows(renderTrailing: (kind: NotificationKind) => ReactNode): ReactNode {
    return (
      <CardList>
        {ROWS.map(({ kind, icon }) => (
          <MenuRow
            key={kind}
            icon={icon}
            label={t(`settings.notifications.${kind}`)}
            trailing={renderTrailing(kind)}
          />
        ))}
      </CardList>
    );
  }

  return (
    <Column gap="sm">
      <QueryContent
        query={query}
        skeleton={renderRows(() => (
          <Skeleton width={48} height={28} />
        ))}
      >
        {(settings) =>
          renderRows((kind) => <NotificationSwitch kind={kind} isEnabled={settings[kind]} />)
        }
      </QueryContent>
      <Text variant="footnote" color="textTertiary">
        {t('settings.notifications.note')}
      </Text>
    </Column>
  );
}

function NotificationSwitch({ kind, isEnabled }: { kind: NotificationKind; isEnabled: boolean }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const setIsEnabled = useNotificationToggle(kind);

  return (
    <Switch
      accessibilityLabel={t(`settings.notifications.${kind}`)}
      value={isEnabled}
      onValueChange={setIsEnabled}
      disabled={!isOnline}
      trackColor={{ false: colors.border, true: colors.primary }}
      thumbColor={colors.textPrimary}
      ios_backgroundColor={colors.border}
    />
  );
}
