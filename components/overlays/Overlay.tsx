import { type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal } from 'react-native-paper';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';
import { useDiaryTheme } from '@/context/ThemeContext';

import { OverlayPortal } from './OverlayHost';

const ENTER_ANIMATION = FadeInDown.duration(160);

interface OverlayProps {
  label: string;
  placement: 'center' | 'flex-end';
  /** Called for a tap on the backdrop and for Android's back button. */
  onClose: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The backdrop and surface of a dialog or sheet. The surface stays above the keyboard. */
export function Overlay({
  label,
  placement,
  onClose,
  style,
  children,
}: OverlayProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useDiaryTheme();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const maxHeight =
    frame.height - insets.top - Math.max(insets.bottom, keyboardHeight) - 2 * SPACING.xl;

  return (
    <OverlayPortal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('actions.dismiss')}
        style={{ justifyContent: placement, marginBottom: keyboardHeight }}
        contentContainerStyle={styles.container}
      >
        <Animated.View
          role="dialog"
          aria-label={label}
          entering={ENTER_ANIMATION}
          style={[{ maxHeight, backgroundColor: colors.surface }, style]}
        >
          {children}
        </Animated.View>
      </Modal>
    </OverlayPortal>
  );
}

const styles = StyleSheet.create({
  container: { shadowColor: 'transparent' },
});
