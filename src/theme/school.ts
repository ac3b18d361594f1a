export const studentBubbleColor = '#0F5566';

export const faceColors = { eye: '#14262C', highlight: '#FFFFFF' } as const;

export const owlColors = {
  background: '#F3D68B',
  feathers: '#9A6238',
  wings: '#77472A',
  face: '#FFF4DC',
  beak: '#F59A23',
  capTop: '#1D4A5C',
  capBase: '#10303D',
  tassel: '#19CDE6',
  bowTie: '#E2574C',
} as const;

export const seedlingColors = {
  background: '#8FE3F0',
  seed: '#FFF6DF',
  shell: '#D9A566',
  lightLeaf: '#45C46F',
  darkLeaf: '#1E9E5E',
  stem: '#177D4B',
  cheek: '#FFB0A3',
  mouth: '#C9504A',
} as const;
