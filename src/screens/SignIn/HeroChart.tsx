import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MeasuredView } from '@/components/charts/MeasuredView';
import { ILLUSTRATION_VALUES, Sparkline } from '@/components/charts/Sparkline';
import { Chip } from '@/components/common';
import { spacing } from '@/theme';

const MIN_HEIGHT = 70;

/** An illustration that takes the spare height, and disappears when the keyboard leaves none. */
export function HeroChart() {
  const { t } = useTranslation();

  return (
    <MeasuredView aria-hidden style={styles.container}>
      {(size) =>
        size.height >= MIN_HEIGHT && (
          <>
            <Sparkline values={ILLUSTRATION_VALUES} {...size} color="primary" filled />
            <View style={styles.question}>
              <Chip icon="caret-up" color="positive" label={t('auth.heroQuestion')} />
            </View>
          </>
        )
      }
    </MeasuredView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, marginTop: spacing.sm, marginLeft: -spacing.xl },
  question: { position: 'absolute', right: spacing.xl, bottom: '14%' },
});
