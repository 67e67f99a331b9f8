import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { FieldMessage } from '@/components/fields/FieldMessage';
import { TextField } from '@/components/fields/TextField';
import { ActionBar } from '@/components/screen/ActionBar';
import { StackHeader } from '@/components/screen/StackHeader';
import { SPACING } from '@/constants/layout';
import { MIN_MAP_HEIGHT } from '@/constants/mapShapes';
import { useDiaryTheme } from '@/context/ThemeContext';
import type { MapRegion } from '@/core/dependencies/map';
import type { Coordinates } from '@/core/geo/coordinates';
import { useIsLargeText } from '@/hooks/useFontScale';

import { FixRequestBanner } from '../FixRequestBanner';
import { PinPickerMap } from './PinPickerMap';
import { usePinPlacement } from './usePinPlacement';

interface PinPickerContentProps {
  initialPin: Coordinates | null;
  startRegion: MapRegion;
  onConfirm: (pin: Coordinates) => void;
  onClose: () => void;
}

export function PinPickerContent({
  initialPin,
  startRegion,
  onConfirm,
  onClose,
}: PinPickerContentProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useDiaryTheme();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const placement = usePinPlacement(initialPin, startRegion);
  const [isTyping, setIsTyping] = useState(false);
  const { pin, userPin, textError } = placement;
  // Half-typed coordinates are unparseable too.
  const visibleError = isTyping && textError === 'unparseable' ? null : textError;
  const hint = pin ? 'moveHint' : 'placeHint';
  const title = t(initialPin ? 'location.movePin' : 'location.placePin');

  function handleChangeText(text: string): void {
    setIsTyping(true);
    placement.setText(text);
  }

  function handleUsePosition(): void {
    Keyboard.dismiss();
    placement.placePinAtPosition();
  }

  function handleDone(): void {
    setIsTyping(false);
    if (textError) return;
    if (userPin) onConfirm(userPin);
    onClose();
  }

  return (
    <KeyboardAvoidingView
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.surface }]}
    >
      <StackHeader title={title} leaveAction="close" onLeave={onClose} />
      <PinPickerMap placement={placement} minHeight={isKeyboardVisible ? 0 : MIN_MAP_HEIGHT} />
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.panel}
      >
        {!isKeyboardVisible && <FixRequestBanner status={placement.fixStatus} />}
        <View style={styles.field}>
          <TextField
            label={t('pinPicker.coordinates')}
            value={placement.text}
            isInvalid={visibleError !== null}
            autoCapitalize="none"
            autoCorrect={false}
            selectTextOnFocus
            onChangeText={handleChangeText}
            onBlur={() => setIsTyping(false)}
          />
          <FieldMessage
            message={t(`pinPicker.${visibleError ?? hint}`)}
            isError={visibleError !== null}
          />
        </View>
      </ScrollView>
      <ActionBar>
        <View style={styles.actions}>
          <Button
            variant="outlined"
            icon="crosshairs-gps"
            label={t('pinPicker.usePosition')}
            isIconOnly={isLargeText}
            isBusy={placement.fixStatus === 'pending'}
            onPress={handleUsePosition}
            style={!isLargeText && styles.button}
          />
          <Button
            icon="check"
            label={t('actions.done')}
            isDisabled={pin === null && textError === null}
            onPress={handleDone}
            style={styles.button}
          />
        </View>
      </ActionBar>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0 },
  field: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
