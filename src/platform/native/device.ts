import { Platform } from 'react-native';
import {
  getCountry,
  getCurrencies,
  getLocales,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';
import type { Device } from '../device';

export const device: Device = {
  name: Platform.OS === 'android' ? Platform.constants.Model : 'iPhone',
  get locale() {
    return getLocales()[0]?.languageTag ?? 'en';
  },
  region: getCountry(),
  currency: getCurrencies()[0] ?? 'USD',
  get uses24HourClock() {
    return uses24HourClock();
  },
  getTimeZone,
};
