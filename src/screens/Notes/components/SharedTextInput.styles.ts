import { createStyles } from '@/theme';
import { INVISIBLE_TEXT_COLOR } from '@/theme/colors';

// The input lies over an invisible copy of its text, and the taller of the two sets the height.
export const useStyles = createStyles(({ tones }) => ({
  container: { flexDirection: 'row' },
  highlights: { width: '100%', color: INVISIBLE_TEXT_COLOR },
  highlight: { borderRadius: 6, backgroundColor: tones.accent.tint },
  input: {
    position: 'relative',
    width: '100%',
    marginLeft: '-100%',
    paddingHorizontal: 0,
    paddingVertical: 0,
    overflow: 'hidden',
    textAlignVertical: 'top',
  },
}));
