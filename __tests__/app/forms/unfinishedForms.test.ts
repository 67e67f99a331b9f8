import { screen } from '@testing-library/react-native';

import { renderApp, restartApp } from '../../support/renderApp';
import { renderPlotDetail } from '../../support/renderPlotDetail';
import { enterText, pressButton } from '../../support/userActions';

/** The camera never returns, and its photo waits for the next launch. */
async function interruptCamera({ photoSource }) {
  jest
    .spyOn(photoSource, 'getPendingImages')
    .mockResolvedValueOnce(await photoSource.launchCamera());
  jest.spyOn(photoSource, 'launchCamera').mockReturnValueOnce(new Promise(() => {}));
}

describe('after the system ends the app', () => {
  it('reopens a capture with its photos and fix', async () => {
    const device = await renderApp();
    await pressButton('Quick capture');
    await pressButton('Take another');

    await restartApp(device);

    expect(screen.getByText('2 photos')).toBeVisible();
    expect(screen.getByText('18.88712, 98.95645 · ±6 m')).toBeVisible();
  });

  it('reopens a visit with its text', async () => {
    const device = await renderPlotDetail();
    await pressButton('Add visit');
    await enterText('Thoughts', 'Low corner floods');

    await restartApp(device);

    expect(screen.getByLabelText('Thoughts')).toHaveDisplayValue('Low corner floods');
  });

  it('reopens a plot edit, whose Save leads to the plot', async () => {
    const device = await renderPlotDetail();
    await pressButton('Edit');
    await enterText('Name', 'Longan orchard');
    await pressButton('Add page');

    await restartApp(device);
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Longan orchard' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Page 1' })).toBeVisible();
  });

  it('adds the photo of the open camera to the capture', async () => {
    const device = await renderApp();
    await interruptCamera(device);
    await pressButton('Quick capture');

    await restartApp(device);

    expect(screen.getByText('1 photo')).toBeVisible();
  });

  it('adds the scan of the open camera to the plot that it was for', async () => {
    const device = await renderPlotDetail();
    await interruptCamera(device);
    await pressButton('Add page');
    await pressButton('Take a photo');

    await restartApp(device);

    expect(device.listRows('deedScans')).toMatchObject([{ plotId: 'plot-1', pageNo: 1 }]);
  });

  it('says so when the photo of the open camera cannot be kept', async () => {
    const device = await renderApp();
    await interruptCamera(device);
    await pressButton('Quick capture');
    device.setConditions({ storage: 'full' });

    await restartApp(device);

    expect(screen.getByText('Storage full, the photo was not saved')).toBeOnTheScreen();
  });

  it('does not reopen a saved form', async () => {
    const device = await renderApp();
    await pressButton('Quick capture');
    await pressButton('Save');

    await restartApp(device);

    expect(screen.getByText('1 plot')).toBeVisible();
  });
});

describe('leaving a form', () => {
  it('keeps the text when the user chooses to keep editing', async () => {
    await renderPlotDetail();
    await pressButton('Edit');
    await enterText('Notes', 'Call the owner');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Call the owner');
  });

  it('deletes the form and its files when the user discards it', async () => {
    const device = await renderApp();
    await pressButton('Quick capture');

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.getByText('Standing on a plot?')).toBeVisible();
    expect(device.listRows('unfinishedForms')).toEqual([]);
    expect(device.listFilePaths()).toEqual([]);
  });

  it('neither asks nor keeps the form when its change was undone', async () => {
    const device = await renderPlotDetail();
    await pressButton('Edit');
    await enterText('Name', 'Orchards');
    await enterText('Name', 'Orchard');

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Add visit' })).toBeVisible();
    expect(device.listRows('unfinishedForms')).toEqual([]);
  });
});

describe('with full storage', () => {
  it('shows the failure and keeps the text', async () => {
    const device = await renderPlotDetail();
    await pressButton('Add visit');
    await pressButton('Take a photo');
    device.setConditions({ storage: 'full' });
    await enterText('Thoughts', 'Low corner floods');

    await pressButton('Save');

    expect(screen.getByText('Storage full, the photo was not saved')).toBeVisible();
    expect(screen.getByLabelText('Thoughts')).toHaveDisplayValue('Low corner floods');
  });

  it('saves on a second attempt once there is space', async () => {
    const device = await renderPlotDetail();
    await pressButton('Edit');
    device.setConditions({ storage: 'full' });
    await enterText('Name', 'Longan orchard');
    await pressButton('Save');

    device.setConditions({ storage: 'normal' });
    await pressButton('Save');

    expect(device.listRows('plots')).toMatchObject([{ name: 'Longan orchard' }]);
  });
});
