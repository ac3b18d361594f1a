import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Button, Card, Medal, Text } from '@/components/common';
import { Sheet } from '@/components/layout';
import { useConfig } from '@/hooks/app/useConfig';
import { useLanguage } from '@/hooks/app/useLanguage';
import { clearUnseenTitles, useLessonProgressStore } from '@/stores/lessonProgress';
import { spacing } from '@/theme';

/** Presents, once, the titles that read marks have earned. */
export function NewTitlesSheet() {
  const { t } = useTranslation();
  const language = useLanguage();
  const titleCodes = useLessonProgressStore((progress) => progress.unseenTitleCodes);
  const titles = useConfig().titles.filter(({ code }) => titleCodes.includes(code));

  if (titles.length === 0) return null;
  return (
    <Sheet onClose={clearUnseenTitles}>
      {titles.map(({ code, icon, name, rule }) => (
        <Card key={code} variant="reward" gap="xs" style={styles.card}>
          <Animated.View entering={ZoomIn.springify().delay(250)} style={styles.medal}>
            <Medal icon={icon} size={88} />
          </Animated.View>
          <Text variant="caption" weight="semibold" color="reward">
            {t('result.newTitle')}
          </Text>
          <Text role="heading" variant="title" align="center">
            {name[language]}
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            {rule[language]}
          </Text>
        </Card>
      ))}
      <Button label={t('school.dismissTitle')} onPress={clearUnseenTitles} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.xl },
  medal: { marginBottom: spacing.md },
});
