import { useTranslation } from 'react-i18next';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors } from '@/theme';

import { Row } from './Flex';
import { Text } from './Text';

export function Wordmark({ size = 30 }: { size?: number }) {
  const { t } = useTranslation();

  return (
    <Row>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 48 48"
        fill="none"
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M28.5 6.6A19 19 0 1 0 42.4 20.4" stroke={colors.primary} />
        <Path d="M14 30l7-8 5 4.5 8-9.5" stroke={colors.textPrimary} />
        <Circle cx={38.6} cy={10.6} r={4.2} fill={colors.reward} />
      </Svg>
      <Text role="heading" variant="title">
        {t('common.appName')}
      </Text>
    </Row>
  );
}
