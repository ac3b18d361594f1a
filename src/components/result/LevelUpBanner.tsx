import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn, ZoomInRotate } from 'react-native-reanimated';
import Svg, { Circle, Line } from 'react-native-svg';

import { Column, Row, Text } from '@/components/common';
import { colors } from '@/theme';

const EMBLEM_SIZE = 84;
const CENTER = EMBLEM_SIZE / 2;
const RAY_COUNT = 16;

export function LevelUpBanner({ level }: { level: number }) {
  const { t } = useTranslation();

  return (
    <Row gap="md" accessible style={styles.banner}>
      <View style={styles.emblem} aria-hidden>
        <Animated.View
          entering={ZoomInRotate.springify().delay(250)}
          style={StyleSheet.absoluteFill}
        >
          <Svg width={EMBLEM_SIZE} height={EMBLEM_SIZE}>
            {Array.from({ length: RAY_COUNT }, (_, index) => (
              <Line
                key={index}
                x1={CENTER}
                x2={CENTER}
                y1={index % 2 === 0 ? 2 : 7}
                y2={10}
                stroke={index % 2 === 0 ? colors.reward : colors.primary}
                strokeWidth={2.5}
                strokeLinecap="round"
                transform={`rotate(${(360 * index) / RAY_COUNT} ${CENTER} ${CENTER})`}
              />
            ))}
            <Circle cx={CENTER} cy={CENTER} r={26} fill={colors.reward} />
          </Svg>
        </Animated.View>
        <Animated.View entering={ZoomIn.springify().delay(400)}>
          <Text variant="title" color="textOnReward" allowFontScaling={false}>
            {level}
          </Text>
        </Animated.View>
      </View>
      <Column grow>
        <Text variant="title" color="reward">
          {t('result.levelUp')}
        </Text>
        <Text color="textSecondary">{t('result.levelReached', { level })}</Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { width: '100%' },
  emblem: {
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
