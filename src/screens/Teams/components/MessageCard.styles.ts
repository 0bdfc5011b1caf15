import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  card: { gap: 4, paddingVertical: 6 },
  message: { minHeight: 112, textAlignVertical: 'top' },
});
