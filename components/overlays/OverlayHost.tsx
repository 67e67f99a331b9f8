import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
  useContext,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const SetOverlayCountContext = createContext<Dispatch<SetStateAction<number>>>(() => {});

/** Hosts the portals, and hides the screens under them: `aria-modal` does nothing on Android. */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <SetOverlayCountContext value={setOverlayCount}>
      <Portal.Host>
        <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.screens}>
          {children}
        </View>
      </Portal.Host>
    </SetOverlayCountContext>
  );
}

/** Hides the screens from screen readers for as long as the calling overlay is mounted. */
export function useHiddenScreens(): void {
  const setOverlayCount = useContext(SetOverlayCountContext);
  useEffect(() => {
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
