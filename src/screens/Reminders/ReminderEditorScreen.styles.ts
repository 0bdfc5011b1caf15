import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  mainCard: { paddingBottom: 4 },
});
