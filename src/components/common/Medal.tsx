import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { colors, gradients } from '@/theme';

import { Icon, type IconName } from './Icon';

interface MedalProps {
  /** A title's `icon`. */
  icon: string;
  size: number;
  isEarned?: boolean;
}

export function Medal({ icon, size, isEarned = true }: MedalProps) {
  const gradientId = useId();
  const paint = isEarned ? `url(#${gradientId})` : colors.surfaceElevated;

  return (
    <View style={[styles.medal, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 48 48" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0.7} y2={1}>
            <Stop offset={0} stopColor={gradients.medal[0]} />
            <Stop offset={1} stopColor={gradients.medal[1]} />
          </LinearGradient>
        </Defs>
        <Path
          d="M24 2l19 11v22L24 46 5 35V13z"
          fill={paint}
          stroke={paint}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      </Svg>
      <View>
        <Icon
          name={icon as IconName}
          color={isEarned ? 'textOnReward' : 'textTertiary'}
          size={0.44 * size}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ medal: { alignItems: 'center', justifyContent: 'center' } });
