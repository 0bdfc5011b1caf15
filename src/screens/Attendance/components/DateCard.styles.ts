import { StyleSheet } from 'react-native';
import { RADII } from '@/theme';

export const styles = StyleSheet.create({
  navigation: { margin: -8 },
  tile: {
    flex: 1,
    paddingVertical: 10,
    paddingHorizontal: 2,
    borderRadius: RADII.input,
  },
});
