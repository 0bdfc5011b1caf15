import { StyleSheet } from 'react-native';
import { INVISIBLE_TEXT_COLOR } from '@/theme/colors';

/** An input lies over an invisible copy of its text, which draws the highlights. The taller of the two sets the height. */
export const OVERLAY_STYLES = StyleSheet.create({
  container: { flexDirection: 'row' },
  copy: { width: '100%', color: INVISIBLE_TEXT_COLOR },
  highlight: { borderRadius: 6 },
  input: {
    position: 'relative',
    width: '100%',
    marginLeft: '-100%',
    paddingHorizontal: 0,
    paddingVertical: 0,
    overflow: 'hidden',
    textAlignVertical: 'top',
  },
});
