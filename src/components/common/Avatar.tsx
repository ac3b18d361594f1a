import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { avatarGradients } from '@/theme';

import { Text } from './Text';

interface AvatarProps {
  userId: string;
  nickname: string;
  size?: number;
}

export function Avatar({ userId, nickname, size = 40 }: AvatarProps) {
  const gradientIndex = parseInt(userId.slice(-4), 16) % avatarGradients.length;
  const [initial] = Array.from(nickname.toUpperCase());

  return (
    <LinearGradient
      colors={avatarGradients[gradientIndex] ?? avatarGradients[0]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.avatar, { width: size, height: size, borderRadius: size / 2 }]}
    >
      <Text
        aria-hidden
        weight="bold"
        color="textOnPrimary"
        allowFontScaling={false}
        style={{ fontSize: 0.42 * size, lineHeight: 0.6 * size }}
      >
        {initial}
      </Text>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center', justifyContent: 'center' } });
