export const colors = {
  background: '#05131A',
  surface: '#0C232D',
  surfaceElevated: '#12343F',
  tabBar: '#081B23',
  border: '#1B3943',
  backdrop: '#000000A6',

  textPrimary: '#F2FAFD',
  textSecondary: '#9DB4BE',
  textTertiary: '#86A0AB',
  textOnPrimary: '#00171C',
  textOnReward: '#3A2A06',

  primary: '#19CDE6',
  reward: '#E9C877',
  positive: '#34D9B0',
  negative: '#FF7D7D',
  warning: '#FBC03A',
  silver: '#C5D3DA',
  bronze: '#DDA077',
} as const;

export type ColorName = keyof typeof colors;

export const gradients = {
  primary: ['#124A59', '#0C2732'],
  reward: ['#3A3722', '#122830'],
  glow: ['#0D3B48', colors.background],
  medal: ['#FAE7B0', '#D6A83F'],
} as const;

export const avatarGradients = [
  ['#86E3F3', '#2BA9D4'],
  ['#BFB5FF', '#897BEE'],
  ['#F8DFA0', '#DFA548'],
  ['#93EFCF', '#2FBF97'],
  ['#FFBAC4', '#F07A94'],
] as const;

/** Returns a translucent form of a theme color, for tinted backgrounds and borders. */
export function getTint(color: ColorName, opacity = 0.13): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return colors[color] + alpha.padStart(2, '0');
}

export function getProfitColor(amount: number): ColorName {
  if (amount === 0) return 'textSecondary';
  return amount > 0 ? 'positive' : 'negative';
}
