import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  total: { paddingTop: 12, paddingBottom: 20 },
});
