import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ filters: { marginVertical: -6 } });
