import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import type { LessonLine } from '@/api/lessons';
import { radii } from '@/theme';
import { faceColors, owlColors, seedlingColors } from '@/theme/school';

interface CharacterAvatarProps {
  speaker: LessonLine['speaker'];
  size: number;
  isSmiling?: boolean;
}

export function CharacterAvatar({ speaker, size, isSmiling = false }: CharacterAvatarProps) {
  const Character = speaker === 'teacher' ? Owl : Seedling;

  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Character isSmiling={isSmiling} />
        </G>
      </Svg>
    </View>
  );
}

function Owl({ isSmiling }: { isSmiling: boolean }) {
  const { background, feathers, wings, face, beak, capTop, capBase, tassel, bowTie } = owlColors;

  return (
    <>
      <Rect width={64} height={64} fill={background} />
      <Path d="M15 31Q8 27 8.5 20q6 3 12 3zM49 31q7-4 6.5-11-6 3-12 3z" fill={wings} />
      <Ellipse cx={32} cy={59} rx={25} ry={19} fill={wings} />
      <Path
        d="M11 38c0-12 8-19 21-19s21 7 21 19c0 8-5 13-6 26H17c-1-13-6-18-6-26z"
        fill={feathers}
      />
      <Ellipse cx={32} cy={63} rx={11} ry={11} fill={face} />
      {[23, 41].map((x) => (
        <G key={x}>
          <Circle cx={x} cy={36} r={10} fill={face} />
          <Circle
            cx={x}
            cy={36}
            r={7}
            fill={faceColors.highlight}
            stroke={capBase}
            strokeWidth={1.4}
          />
          <Eye x={x} y={36} radius={3.8} isSmiling={isSmiling} />
        </G>
      ))}
      <Path d="M30 35q2-1.6 4 0" stroke={capBase} strokeWidth={1.4} />
      <Path d="M29.2 41.5q2.8-2.4 5.6 0L32 46.5z" fill={beak} stroke={beak} />
      <Path d="M25.5 50.5l13 6v-6l-13 6z" fill={bowTie} stroke={bowTie} strokeWidth={1.6} />
      <Circle cx={32} cy={53.5} r={2} fill={bowTie} />
      <Path d="M21 15h22v7.5q-11 4-22 0z" fill={capBase} />
      <Path d="M32 6.5L51 13l-19 6.5L13 13z" fill={capTop} stroke={capTop} strokeWidth={1.5} />
      <Path d="M32 12.5l15 2.5v5" stroke={tassel} strokeWidth={1.2} />
      <Path d="M47 19l-1.6 5.5h3.2z" fill={tassel} stroke={tassel} />
      <Circle cx={32} cy={12.5} r={1.4} fill={tassel} />
    </>
  );
}

function Seedling({ isSmiling }: { isSmiling: boolean }) {
  const { background, seed, shell, lightLeaf, darkLeaf, stem, cheek, mouth } = seedlingColors;

  return (
    <>
      <Rect width={64} height={64} fill={background} />
      <Path d="M31.5 19C23 22 16 18 14.5 11c8-3 15 0 17 8z" fill={darkLeaf} />
      <Path d="M32 18c1-9 9-13 18-10-1 8-8 13-18 10z" fill={lightLeaf} />
      <Path d="M32 27v-7q2-5 9-7.5M32 21q-3-4-8-5.5" stroke={stem} strokeWidth={1.8} />
      <Path d="M32 24c9 0 20 9 20 22 0 12-9 18-20 18s-20-6-20-18c0-13 11-22 20-22z" fill={seed} />
      <Path
        d="M12.5 51l7 5 6-3.5 6.5 4 6.5-4 6 3.5 7-5Q49 65 32 65T12.5 51z"
        fill={shell}
        stroke={shell}
      />
      <Ellipse cx={19.5} cy={45.5} rx={3.6} ry={2.4} fill={cheek} />
      <Ellipse cx={44.5} cy={45.5} rx={3.6} ry={2.4} fill={cheek} />
      <Eye x={24} y={40} radius={3} isSmiling={isSmiling} />
      <Eye x={40} y={40} radius={3} isSmiling={isSmiling} />
      {isSmiling ? (
        <Path d="M28.5 44.5h7a3.5 4 0 0 1-7 0z" fill={mouth} stroke={mouth} />
      ) : (
        <Path d="M29 45q3 3.2 6 0" stroke={faceColors.eye} strokeWidth={1.5} />
      )}
    </>
  );
}

interface EyeProps {
  x: number;
  y: number;
  radius: number;
  isSmiling: boolean;
}

function Eye({ x, y, radius, isSmiling }: EyeProps) {
  if (isSmiling) {
    const arc = `M${x - radius} ${y + 1}q${radius} ${-1.4 * radius} ${2 * radius} 0`;
    return <Path d={arc} stroke={faceColors.eye} strokeWidth={2} />;
  }
  return (
    <>
      <Circle cx={x} cy={y} r={radius} fill={faceColors.eye} />
      <Circle cx={x + radius / 3} cy={y - radius / 3} r={radius / 3} fill={faceColors.highlight} />
    </>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: radii.round, overflow: 'hidden' } });
