import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderPlotDetail } from '../../support/renderPlotDetail';
import { pressButton } from '../../support/userActions';

it('hides the price per area when the area is missing', async () => {
  await renderPlotDetail({ price: 990_000 });

  expect(screen.getByText('฿990,000')).toBeVisible();
  expect(screen.queryByText(/\/ rai/)).toBeNull();
});

it('opens the editor from the prompt for missing values', async () => {
  await renderPlotDetail();

  await pressButton('Add size and price');

  expect(screen.getByRole('heading', { name: 'Edit plot' })).toBeVisible();
});

it('lists the visits newest first', async () => {
  await renderPlotDetail({
    visits: [
      { visitedAt: '2026-05-01T09:00:00+07:00' },
      { visitedAt: '2026-07-01T09:00:00+07:00' },
      { visitedAt: '2026-06-01T09:00:00+07:00' },
    ],
  });

  expect(screen.getAllByText(/2569$/).map((element) => element.props.children)).toEqual([
    '1 Jul 2569',
    '1 Jun 2569',
    '1 May 2569',
  ]);
});

it("opens the pin in the phone's maps app", async () => {
  const device = await renderPlotDetail({ lat: 18.9, lng: 98.9 });
  const openUrl = jest.spyOn(device.systemActions, 'openUrl');

  await pressButton(/^Open in maps/);

  expect(openUrl).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?ll=18.900000,98.900000&q=18.900000,98.900000',
      android: 'https://www.google.com/maps/search/?api=1&query=18.900000,98.900000',
    }),
  );
});

it('calls the contact', async () => {
  const device = await renderPlotDetail({ contactPhone: '081-000-0000' });
  const openUrl = jest.spyOn(device.systemActions, 'openUrl');

  await pressButton('Call');

  expect(openUrl).toHaveBeenCalledWith('tel:0810000000');
});

it('says so when no app can make the call', async () => {
  const device = await renderPlotDetail({ contactPhone: '081-000-0000' });
  jest.spyOn(device.systemActions, 'openUrl').mockRejectedValue(new Error('no handler'));

  await pressButton('Call');

  expect(screen.getByText('No app on this phone can open this.')).toBeOnTheScreen();
});

it('adds a photo to the plot later', async () => {
  await renderPlotDetail();

  await pressButton('Add photo');
  await pressButton('From library');

  expect(screen.getByRole('button', { name: 'Photo 1' })).toBeVisible();
});

it.each([
  ['Photo 2', ['photos/plot-1-photo-1.jpg', 'deeds/plot-1-page-1.jpg']],
  ['Page 1', ['photos/plot-1-photo-1.jpg', 'photos/plot-1-photo-2.jpg']],
])('deletes only %s from the full-screen viewer', async (imageName, expectedFilePaths) => {
  const device = await renderPlotDetail({ photos: ['paddy1', 'paddy2'], deedScans: ['deedPage1'] });
  await pressButton(imageName);

  await pressButton('Delete');
  await pressButton('Delete');

  expect(device.listFilePaths()).toEqual(expectedFilePaths);
});

it.each([
  ['Archive', 'active', 'archived'],
  ['Unarchive', 'archived', 'active'],
] as const)('changes the status with %s', async (actionName, status, expectedStatus) => {
  const device = await renderPlotDetail({ status, visits: [{}] });
  await pressButton('More actions');

  await pressButton(actionName);

  expect(device.listRows('plots')).toMatchObject([{ status: expectedStatus }]);
});

it('names the plot when it asks to confirm the deletion', async () => {
  await renderPlotDetail();

  await pressButton('More actions');
  await pressButton('Delete plot');

  expect(screen.getByText('Delete “Orchard”?')).toBeVisible();
});

it('keeps the plot when its deletion is cancelled', async () => {
  const device = await renderPlotDetail();
  await pressButton('More actions');
  await pressButton('Delete plot');

  await pressButton('Cancel');

  expect(device.listRows('plots')).toHaveLength(1);
});

it('says so when the plot no longer exists', async () => {
  const device = await renderPlotDetail();
  device.engine.exec('DELETE FROM plots');

  await pressButton('More actions');
  await pressButton('Archive');

  expect(screen.getByText('No longer in your diary')).toBeVisible();
});
