import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  use,
  useLayoutEffect,
  useState,
} from 'react';
import { View } from 'react-native';

const SetOpenSheetCountContext = createContext<Dispatch<SetStateAction<number>>>(() => {});

/** Renders every open `Sheet` above `children`. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      <PortalProvider>
        <View
          // A collapsable view would be created and removed with each sheet, re-attaching the screens.
          collapsable={false}
          importantForAccessibility={openSheetCount > 0 ? 'no-hide-descendants' : 'auto'}
          className="flex-1"
        >
          {children}
        </View>
      </PortalProvider>
    </SetOpenSheetCountContext>
  );
}

/** While the caller is mounted. Android has no equivalent of `accessibilityViewIsModal`. */
export function useHideScreensFromTalkBack(): void {
  const setOpenSheetCount = use(SetOpenSheetCountContext);
  useLayoutEffect(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [setOpenSheetCount]);
}
