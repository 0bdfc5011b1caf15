import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import { useAppSelector } from './useStore';
import type { RootState } from '@/app/store';

/** Keeps the last value while another screen covers this one, so that typing there does no work here. */
export function useFocusedSelector<Value extends object>(
  selectValue: (state: RootState) => Value,
): Value {
  const isFocused = useIsFocused();
  const valueRef = useRef<Value>(null);
  return useAppSelector(state => {
    if (isFocused || !valueRef.current) {
      valueRef.current = selectValue(state);
    }
    return valueRef.current;
  });
}
