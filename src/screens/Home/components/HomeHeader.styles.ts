import { StyleSheet } from 'react-native';
import { GAP, GUTTER } from '@/theme';

export const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingBottom: GAP },
  greeting: { fontSize: 26, lineHeight: 32 },
});
