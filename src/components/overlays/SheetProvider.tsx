import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import { Column } from '../Layout';

/** Counts a sheet as open until the returned function is called. */
const RegisterSheetContext = createContext<(() => () => void) | null>(null);

/** Renders sheets above `children`, which it hides from screen readers while a sheet is open. */
export function SheetProvider({ children }: { children: ReactNode }) {
  const [sheetCount, setSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setSheetCount(count => count + 1);
    return () => setSheetCount(count => count - 1);
  }, []);
  const isCovered = sheetCount > 0;
  return (
    <RegisterSheetContext value={registerSheet}>
      <BottomSheetModalProvider>
        <Column
          flex={1}
          gap={0}
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        >
          {children}
        </Column>
      </BottomSheetModalProvider>
    </RegisterSheetContext>
  );
}

export function useSheetRegistration(): void {
  const registerSheet = useContext(RegisterSheetContext);
  useEffect(() => registerSheet?.(), [registerSheet]);
}
