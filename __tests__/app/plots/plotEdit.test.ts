import { screen } from '@testing-library/react-native';

import { renderPlotDetail } from '../../support/renderPlotDetail';
import { enterText, pressButton, pressControl, selectOption } from '../../support/userActions';

async function openEditor(plot = {}, options = {}) {
  const device = await renderPlotDetail(plot, options);
  await pressButton('Edit');
  return device;
}

function getAreaTexts() {
  return ['Rai', 'Ngan', 'Square wah'].map((label) => screen.getByLabelText(label).props.value);
}

it('shows the normalised area while the user types', async () => {
  await openEditor();

  await enterText('Square wah', '450');

  expect(screen.getByText('Saves as 1-0-50')).toBeVisible();
});

it('fills all three fields from a pasted 2-1-50', async () => {
  await openEditor();

  await enterText('Rai', '2-1-50');

  expect(getAreaTexts()).toEqual(['2', '1', '50']);
});

it('saves a 2-1-50 that is typed one character at a time', async () => {
  const device = await openEditor();

  for (const character of '2-1-50') await enterText('Rai', getAreaTexts()[0] + character);
  await pressButton('Save');

  expect(device.listRows('plots')).toMatchObject([{ areaSqM: 3800 }]);
});

it('stores the total of a price typed per rai', async () => {
  const device = await openEditor({ areaSqM: 3800 });

  await pressControl('radio', 'Per rai');
  await enterText('Price', '1.2 ล้าน');
  await pressButton('Save');

  expect(device.listRows('plots')).toMatchObject([{ price: 2_850_000 }]);
});

it('shows no error for a number that is still being typed', async () => {
  await openEditor();

  await enterText('Price', '1,500,0');

  expect(screen.queryByText(/^Enter one amount/)).toBeNull();
});

it.each([
  ['Rai', '1.5', /^Enter a whole number/],
  ['Price', '12O,000', /^Enter one amount/],
  ['Price', '$30,000', /^This price is not in THB/],
])('refuses %s %j and keeps the rest of the form', async (label, text, expectedMessage) => {
  await openEditor();
  await enterText('Notes', 'Call the owner');

  await enterText(label, text);
  await pressButton('Save');

  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Call the owner');
});

it('stores the choices of the pickers', async () => {
  const device = await openEditor();

  await selectOption('Aspect', 'North-east');
  await selectOption('Slope', 'Gentle');
  await selectOption('Soil', 'Laterite');
  await selectOption('Document type', 'Chanote');
  await pressButton('Save');

  expect(device.listRows('plots')).toMatchObject([
    { aspect: 'NE', slope: 'gentle', soil: 'laterite', documentType: 'chanote' },
  ]);
});

it('clears a choice with Not set', async () => {
  const device = await openEditor({ soil: 'clay' });

  await selectOption('Soil', 'Not set');
  await pressButton('Save');

  expect(device.listRows('plots')).toMatchObject([{ soil: null }]);
});

it('offers no Thai document type outside Thailand', async () => {
  await openEditor({}, { locale: 'en-US' });

  expect(screen.queryByRole('button', { name: /^Document type/ })).toBeNull();
});

it('does not move a plot that is edited somewhere else', async () => {
  const device = await openEditor({ lat: 13.7563, lng: 100.5018, accuracyM: 9 });

  await enterText('Name', 'Bangkok lot');
  await pressButton('Save');

  expect(device.listRows('plots')).toMatchObject([
    { name: 'Bangkok lot', lat: 13.7563, lng: 100.5018, accuracyM: 9 },
  ]);
});

it('keeps a removed deed page when the form is discarded', async () => {
  const device = await openEditor({ deedScans: ['deedPage1'] });
  await pressButton('Remove page 1');
  await pressButton('Delete');

  await pressButton('Close');
  await pressButton('Discard');

  expect(device.listFilePaths()).toEqual(['deeds/plot-1-page-1.jpg']);
});

it('shows the change in the list after going back', async () => {
  await openEditor();
  await enterText('Name', 'Longan orchard');
  await pressButton('Save');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: /^Longan orchard/ })).toBeVisible();
});
