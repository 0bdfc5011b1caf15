import { createStyles, GAP, GUTTER, RADII } from '@/theme';

export const SCENE_WIDTH = 310;

export const useStyles = createStyles(({ tones }) => ({
  slide: { flex: 1 },
  header: {
    flex: 1,
    overflow: 'hidden',
    padding: GUTTER,
    borderBottomLeftRadius: RADII.header,
    borderBottomRightRadius: RADII.header,
    backgroundColor: tones.accent.tint,
  },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  ring: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: RADII.pill,
    opacity: 0.09,
    backgroundColor: tones.accent.base,
  },
  scene: { position: 'absolute', width: SCENE_WIDTH, gap: 16 },
  texts: { paddingHorizontal: GUTTER, paddingTop: 28, paddingBottom: GAP },
  compactTexts: { paddingTop: 16, paddingBottom: 0 },
  text: { maxWidth: 300 },
}));
