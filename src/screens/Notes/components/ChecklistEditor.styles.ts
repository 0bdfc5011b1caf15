import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 8 },
  text: { paddingVertical: 11 },
  doneText: { textDecorationLine: 'line-through' },
  menuButton: { marginLeft: -12 },
  addButton: { justifyContent: 'flex-start', gap: 17, paddingHorizontal: 5 },
});
