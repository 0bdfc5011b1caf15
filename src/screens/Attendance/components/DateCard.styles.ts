import { StyleSheet } from 'react-native';
import { RADII } from '@/theme';

export const styles = StyleSheet.create({
  navigation: { marginHorizontal: -8, marginTop: -4 },
  tile: {
    flex: 1,
    paddingVertical: 10,
    paddingHorizontal: 2,
    borderRadius: RADII.input,
  },
});
