import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useDiaryTheme } from '@/context/ThemeContext';
import { useDisclosure } from '@/hooks/useDisclosure';

import { Button } from '../Button';
import { BottomSheet } from '../overlays/BottomSheet';

interface PickerMenuProps<Value extends string> {
  label: string;
  value: Value;
  values: readonly Value[];
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
  /** Renders the field or row that shows the value. */
  renderAnchor: (openMenu: () => void) => ReactElement;
}

function renderItems<Value extends string>(
  values: readonly Value[],
  getLabel: (value: Value) => string,
): ReactElement[] {
  return values.map((value) => <Picker.Item key={value} value={value} label={getLabel(value)} />);
}

/** On iOS the picker is an inline wheel, so it opens in a sheet. */
function WheelMenu<Value extends string>({
  label,
  value,
  values,
  getLabel,
  onChange,
  renderAnchor,
}: PickerMenuProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useDiaryTheme();
  const sheet = useDisclosure();

  return (
    <>
      {renderAnchor(sheet.open)}
      {sheet.isOpen && (
        <BottomSheet title={label} onClose={sheet.close}>
          <Picker
            accessibilityLabel={label}
            selectedValue={value}
            onValueChange={(selectedValue) => onChange(selectedValue)}
            itemStyle={{ color: colors.onSurface }}
          >
            {renderItems(values, getLabel)}
          </Picker>
          <Button label={t('actions.done')} onPress={sheet.close} style={styles.doneButton} />
        </BottomSheet>
      )}
    </>
  );
}

/**
 * On Android the picker is a one-line spinner that opens a dialog. It lies transparent over the
 * anchor, whose text can wrap. TalkBack skips it and activates the anchor, which opens it too.
 */
function DialogMenu<Value extends string>({
  label,
  value,
  values,
  getLabel,
  onChange,
  renderAnchor,
}: PickerMenuProps<Value>): ReactElement {
  const pickerRef = useRef<Picker<Value>>(null);
  return (
    <View>
      {/* eslint-disable-next-line react-hooks/refs -- The anchor calls this only on a press. */}
      {renderAnchor(() => pickerRef.current?.focus())}
      <View aria-hidden style={styles.transparentLayer}>
        <Picker
          ref={pickerRef}
          accessibilityLabel={label}
          prompt={label}
          selectedValue={value}
          onValueChange={(selectedValue) => onChange(selectedValue)}
          style={styles.spinner}
        >
          {renderItems(values, getLabel)}
        </Picker>
      </View>
    </View>
  );
}

/** The platform's own menu for a short list of options. */
export const PickerMenu = Platform.OS === 'ios' ? WheelMenu : DialogMenu;

const styles = StyleSheet.create({
  doneButton: { marginHorizontal: SPACING.lg },
  transparentLayer: { ...StyleSheet.absoluteFill, opacity: 0 },
  spinner: { flex: 1 },
});
