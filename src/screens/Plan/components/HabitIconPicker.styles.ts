import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ tones }) => ({
  option: {
    padding: 2,
    borderWidth: 2,
    borderRadius: 17,
    borderColor: 'transparent',
  },
  selected: { borderColor: tones.accent.strong },
}));
