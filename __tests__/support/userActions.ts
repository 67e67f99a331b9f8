import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

const DEFAULT_DURATION_MS = 500;
/** React renders only between `act` calls, and one action can cause several dependent renders. */
const STEP_COUNT = 10;

/** Advances the fake timers, and lets promises, effects and queries run in between. */
export async function advanceTime(durationMs = DEFAULT_DURATION_MS) {
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs / STEP_COUNT));
  }
}

/** Runs something that happens outside the app, such as a fix or a lost connection. */
export async function simulateEvent(trigger: () => void) {
  await act(async () => trigger());
  await advanceTime();
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Activates an action of VoiceOver or TalkBack. */
export async function performAccessibilityAction(
  role: string,
  name: string | RegExp,
  actionName: string,
) {
  fireEvent(screen.getByRole(role, { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceTime();
}

export async function openAndDeletePlot(buttonName: string | RegExp) {
  for (const name of [buttonName, 'More actions', 'Delete plot', 'Delete']) await pressButton(name);
}

/** Replaces the text of a field at once, as a paste does. */
export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Chooses an option in a `PickerMenu`, on either platform. */
export async function selectOption(fieldLabel: string, optionLabel: string) {
  if (Platform.OS === 'ios') await pressButton(new RegExp(`^${fieldLabel},`));
  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .find(({ props }) => props.accessibilityLabel === fieldLabel)!;
  const item = picker.props.children.find(({ props }) => props.label === optionLabel);
  await simulateEvent(() => picker.props.onValueChange(item.props.value));
  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getAllByRole('button').at(-1)!);
    await advanceTime();
  }
}
