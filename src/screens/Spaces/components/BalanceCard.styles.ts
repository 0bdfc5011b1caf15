import { StyleSheet } from 'react-native';
import { RADII } from '@/theme';

export const styles = StyleSheet.create({
  card: { gap: 8, padding: 20, borderRadius: RADII.hero },
});
