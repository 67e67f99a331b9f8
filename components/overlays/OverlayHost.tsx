import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
  useContext,
  useEffect,
  useLayoutEffect,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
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

/**
 * Renders `children` above the screens. A text field's state must be inside `children`: a portal
 * receives props one render late, so `TextInput` would first write its previous value back.
 */
export function OverlayPortal({ children }: PropsWithChildren): ReactElement {
  const setOverlayCount = useContext(SetOverlayCountContext);

  // A field of the screen underneath can have the focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);

  return <Portal>{children}</Portal>;
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
