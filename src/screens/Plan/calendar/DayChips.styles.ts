import { StyleSheet } from 'react-native';
import { GUTTER } from '@/theme';

export const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  content: { gap: 8, paddingHorizontal: GUTTER },
});
