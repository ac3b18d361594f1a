import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInRight } from 'react-native-reanimated';

import { Button, Row, Text } from '@/components/common';
import { Screen, ScrollContent, TabHeader } from '@/components/layout';
import type { ScreenProps } from '@/navigation/routes';
import { colors, getTint, radii, spacing } from '@/theme';
import { FIRST_PAIR_CODE } from '@/utils/pairs';

import { DirectionIllustration, ProfitIllustration, ProgressIllustration } from './Illustrations';

const PAGES = [
  { name: 'direction', Illustration: DirectionIllustration },
  { name: 'profit', Illustration: ProfitIllustration },
  { name: 'progress', Illustration: ProgressIllustration },
] as const;

export function IntroductionScreen({ navigation }: ScreenProps<'Introduction'>) {
  const { t } = useTranslation();
  const [pageIndex, setPageIndex] = useState(0);
  const { name, Illustration } = PAGES[pageIndex] ?? PAGES[0];

  function skipIntroduction(): void {
    navigation.reset({ routes: [{ name: 'Tabs' }] });
  }

  function startFirstTrade(): void {
    navigation.reset({
      index: 1,
      routes: [{ name: 'Tabs' }, { name: 'PairDetail', params: { pairCode: FIRST_PAIR_CODE } }],
    });
  }

  const pageIndicator = (
    <Row
      gap="xs"
      accessible
      aria-label={t('introduction.page', { page: pageIndex + 1, total: PAGES.length })}
    >
      {PAGES.map((page, index) => (
        <View key={page.name} style={[styles.step, index <= pageIndex && styles.reachedStep]} />
      ))}
    </Row>
  );
  const header = (
    <TabHeader title={pageIndicator}>
      <Button
        variant="text"
        size="small"
        label={t('introduction.skip')}
        onPress={skipIntroduction}
      />
    </TabHeader>
  );
  const footer = (
    <Row>
      {pageIndex > 0 && (
        <Button
          variant="secondary"
          label={t('common.back')}
          onPress={() => setPageIndex(pageIndex - 1)}
        />
      )}
      {pageIndex < PAGES.length - 1 ? (
        <Button label={t('common.continue')} onPress={() => setPageIndex(pageIndex + 1)} grow />
      ) : (
        <Button label={t('introduction.start')} onPress={startFirstTrade} grow />
      )}
    </Row>
  );

  return (
    <Screen glow header={header} footer={footer} offlineMessage={null}>
      <ScrollContent>
        <Animated.View key={name} entering={FadeInRight} style={styles.page}>
          <Illustration />
          <Text role="heading" variant="title">
            {t(`introduction.${name}.title`)}
          </Text>
          <Text color="textSecondary">{t(`introduction.${name}.body`)}</Text>
        </Animated.View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  step: {
    width: 28,
    height: 4,
    borderRadius: radii.round,
    backgroundColor: getTint('textSecondary', 0.3),
  },
  reachedStep: { backgroundColor: colors.primary },
  page: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
});
