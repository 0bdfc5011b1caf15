import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 6, paddingHorizontal: 14 },
  week: { marginHorizontal: -8 },
});
