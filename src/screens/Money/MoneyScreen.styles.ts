import { StyleSheet } from 'react-native';
import { RADII } from '@/theme';

export const styles = StyleSheet.create({
  summary: { gap: 0, paddingVertical: 8, borderRadius: RADII.hero },
});
