import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { PLACE_LINK } from '../../support/links';
import { renderApp, restartApp } from '../../support/renderApp';
import { enterText, pressButton, pressControl, simulateEvent } from '../../support/userActions';

async function openPasteLink(clipboardText: string | Promise<string>) {
  const device = await renderApp();
  const readText = jest.spyOn(device.clipboard, 'readText').mockResolvedValue(clipboardText);
  await pressButton('Paste link');
  return { device, readText };
}

it('prefills the field from the clipboard', async () => {
  await openPasteLink(PLACE_LINK);

  expect(screen.getByLabelText('Link or message')).toHaveDisplayValue(PLACE_LINK);
});

it('does not store an untouched prefill', async () => {
  const { device } = await openPasteLink('secret-password');

  expect(device.listRows('unfinishedForms')).toEqual([]);
});

it('closes without a question when the prefill is untouched', async () => {
  await openPasteLink(PLACE_LINK);

  await pressButton('Close');

  expect(screen.queryByLabelText('Link or message')).toBeNull();
});

it('asks before it discards typed text', async () => {
  await openPasteLink('');
  await enterText('Link or message', 'Behind the temple');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('keeps typed text when a slow clipboard read finishes', async () => {
  let finishRead = (_text: string) => {};
  await openPasteLink(new Promise((resolve) => (finishRead = resolve)));
  await enterText('Link or message', 'Behind the temple');

  await simulateEvent(() => finishRead(PLACE_LINK));

  expect(screen.getByLabelText('Link or message')).toHaveDisplayValue('Behind the temple');
});

it('does not read the clipboard for a restored form', async () => {
  const { device, readText } = await openPasteLink('');
  await enterText('Link or message', 'Behind the temple');
  readText.mockClear();

  await restartApp(device);

  expect(screen.getByLabelText('Link or message')).toHaveDisplayValue('Behind the temple');
  expect(readText).not.toHaveBeenCalled();
});

it('restores a prefill after the user changed one of its checkboxes', async () => {
  const { device } = await openPasteLink(`2 rai ${PLACE_LINK}`);
  await pressControl('checkbox', /^Area/);

  await restartApp(device);

  expect(screen.getByRole('checkbox', { name: 'Area, 2-0-0 rai' })).not.toBeChecked();
});

it('clears a prefill with one tap', async () => {
  await openPasteLink('secret-password');

  await pressButton('Clear the text');

  expect(screen.getByLabelText('Link or message')).toHaveDisplayValue('');
});

it('reads the clipboard again on Paste', async () => {
  const { readText } = await openPasteLink('');
  readText.mockResolvedValue(PLACE_LINK);

  await pressButton('Paste');

  expect(screen.getByText('Doi Saket')).toBeVisible();
});

it('reports an empty clipboard on Paste', async () => {
  await openPasteLink('');

  await pressButton('Paste');

  expect(screen.getByText(/^Nothing to paste/)).toBeOnTheScreen();
});

it('dismisses the keyboard on Paste', async () => {
  await openPasteLink('');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressButton('Paste');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
