import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Commands as AndroidCommands } from 'react-native/Libraries/Components/TextInput/AndroidTextInputNativeComponent';
import { Commands as MultilineCommands } from 'react-native/Libraries/Components/TextInput/RCTMultilineTextInputNativeComponent';
import { Commands as SingleLineCommands } from 'react-native/Libraries/Components/TextInput/RCTSingelineTextInputNativeComponent';

import { renderApp } from '../../support/renderApp';
import { pressButton, pressControl, simulateEvent } from '../../support/userActions';

// The preset's mock lacks the effect that writes `value` to the native field.
jest.unmock('react-native/Libraries/Components/TextInput/TextInput');

async function openField(tabName: string, buttonNames: (string | RegExp)[], fieldLabel: string) {
  await renderApp({ location: 'denied' });
  await pressControl('tab', tabName);
  for (const name of buttonNames) await pressButton(name);
  return screen.getByLabelText(fieldLabel);
}

function spyOnNativeWrites({ props }) {
  const iosCommands = props.multiline ? MultilineCommands : SingleLineCommands;
  const commands = Platform.OS === 'ios' ? iosCommands : AndroidCommands;
  return jest
    .spyOn(commands, 'setTextAndSelection')
    .mockClear()
    .mockImplementation(() => {});
}

// A write moves the cursor and ends the composition of a Chinese, Japanese or Korean keyboard.
it.each([
  ['Name', 'Plans', ['New plan']],
  ['Search by name or code', 'Settings', [/^Region,/]],
  ['Coordinates', 'Plots', ['Quick capture', 'Place pin']],
])('does not write to the overlay field "%s" on a keystroke', async (label, tab, buttonNames) => {
  const field = await openField(tab, buttonNames, label);
  const setTextAndSelection = spyOnNativeWrites(field);

  await simulateEvent(() =>
    fireEvent(field, 'change', { nativeEvent: { text: 'た', eventCount: 1 } }),
  );

  expect(field).toHaveProp('text', 'た');
  expect(setTextAndSelection.mock.calls.map(([, , text]) => text)).toEqual([]);
});

it('turns selectTextOnFocus off while the field has the focus', async () => {
  const field = await openField('Plans', ['New plan'], 'Name');
  expect(field).toHaveProp('selectTextOnFocus', true);

  await simulateEvent(() => fireEvent(field, 'focus'));

  expect(field).toHaveProp('selectTextOnFocus', false);
});
