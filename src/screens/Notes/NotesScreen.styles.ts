import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  filters: { marginTop: -6, marginBottom: 2 },
});
