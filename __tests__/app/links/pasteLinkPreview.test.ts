import { screen } from '@testing-library/react-native';

import type { TestDeviceOptions } from '../../support/createTestDevice';
import { PLACE_LINK, SHORT_LINK } from '../../support/links';
import { renderApp } from '../../support/renderApp';
import { getMapProps } from '../../support/TestMap';
import { enterText, pressButton, pressControl } from '../../support/userActions';

const AGENT_MESSAGE = `ขายที่ดิน 1 ไร่ 50 ตร.ว. ราคา 990,000 บาท ${PLACE_LINK}`;

async function pasteText(text: string, options?: TestDeviceOptions) {
  const device = await renderApp(options);
  await pressButton('Paste link');
  await enterText('Link or message', text);
  return device;
}

it('previews a draft pin at the location', async () => {
  await pasteText(PLACE_LINK);

  expect(getMapProps().markers).toMatchObject([{ kind: 'draft', lat: 18.8701, lng: 99.1365 }]);
});

it('saves the area, the price and the message', async () => {
  const device = await pasteText(AGENT_MESSAGE);

  await pressButton('Save');

  expect(device.listRows('plots')).toMatchObject([
    { name: 'Doi Saket', areaSqM: 1800, price: 990_000, currency: 'THB', notes: AGENT_MESSAGE },
  ]);
});

it('deletes the stored form on Save', async () => {
  const device = await pasteText(PLACE_LINK);

  await pressButton('Save');

  expect(device.listRows('unfinishedForms')).toEqual([]);
});

it('does not save unticked values', async () => {
  const device = await pasteText(AGENT_MESSAGE);

  await pressControl('checkbox', 'Area, 1-0-50 rai');
  await pressControl('checkbox', 'Asking price, ฿990,000');
  await pressButton('Save');

  expect(device.listRows('plots')).toMatchObject([{ areaSqM: null, price: null }]);
});

it('leaves a price without a currency unticked', async () => {
  await pasteText(`2 rai, price 1.5M ${PLACE_LINK}`);

  expect(screen.getByRole('checkbox', { name: 'Asking price, ฿1,500,000' })).not.toBeChecked();
});

it('saves the price in the currency that the user chooses', async () => {
  const device = await pasteText(`2 rai, price 1.5M ${PLACE_LINK}`);

  await pressButton(/^Currency,/);
  await enterText('Search by name or code', 'JPY');
  await pressControl('radio', /JPY/);
  await pressButton('Save');

  expect(device.listRows('plots')).toMatchObject([{ price: 1_500_000, currency: 'JPY' }]);
});

it('says that only the first of several links is used', async () => {
  await pasteText(`${AGENT_MESSAGE} ${SHORT_LINK}`);

  expect(screen.getByText(/^This message has 2 locations/)).toBeVisible();
});

it('offers to save only the text when it has no location', async () => {
  const device = await pasteText('Behind the temple');
  expect(screen.getByText('Could not read a location from this link')).toBeVisible();

  await pressButton('Save the text only');

  expect(device.listRows('plots')).toMatchObject([{ lat: null, notes: 'Behind the temple' }]);
});

it('disables Save for blank text', async () => {
  await pasteText(' \n');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('refuses text over 20,000 characters', async () => {
  await pasteText(`${PLACE_LINK} `.padEnd(20_001, 'x'));

  expect(screen.getByText(/too long.*20,000 characters/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('links to a saved plot within 150 m', async () => {
  await pasteText(PLACE_LINK, { plots: [{ name: 'Orchard', lat: 18.871, lng: 99.1365 }] });

  await pressButton('Orchard, Already saved, 100 m from this pin');

  expect(screen.getByRole('heading', { name: 'Orchard' })).toBeVisible();
});

it('keeps the text when storage is full', async () => {
  await pasteText(AGENT_MESSAGE, { storage: 'full' });

  await pressButton('Save');

  expect(screen.getByText(/^Storage full/)).toBeVisible();
  expect(screen.getByLabelText('Link or message')).toHaveDisplayValue(AGENT_MESSAGE);
});

describe('a manual pin', () => {
  async function placePinForText(text: string) {
    const device = await pasteText(text);
    await pressButton('Place pin');
    await enterText('Coordinates', '13.7563, 100.5018');
    await pressButton('Done');
    return device;
  }

  it('is saved with the text', async () => {
    const device = await placePinForText('Behind the temple');

    await pressButton('Save');

    expect(device.listRows('plots')).toMatchObject([{ lat: 13.7563, notes: 'Behind the temple' }]);
  });

  it('is kept when the user adds to the text', async () => {
    const device = await placePinForText('Behind the temple');

    await enterText('Link or message', 'Behind the temple, on the left');
    await pressButton('Save');

    expect(device.listRows('plots')).toMatchObject([{ lat: 13.7563, lng: 100.5018 }]);
  });

  it('does not apply to a later text', async () => {
    const device = await placePinForText('Behind the temple');

    await enterText('Link or message', PLACE_LINK);
    await pressButton('Save');

    expect(device.listRows('plots')).toMatchObject([{ lat: 18.8701, lng: 99.1365 }]);
  });
});
