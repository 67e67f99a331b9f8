import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';
import { pressButton, simulateEvent } from '../../support/userActions';

it('gives the photos to the first visit', async () => {
  const device = await renderApp();
  await pressButton('Quick capture');

  await pressButton('Save');

  expect(device.listRows('photos')).toMatchObject([{ visitId: device.listRows('visits')[0].id }]);
});

it('saves without a photo when the camera is cancelled', async () => {
  const device = await renderApp();
  jest.spyOn(device.photoSource, 'launchCamera').mockResolvedValue([]);
  await pressButton('Quick capture');

  await pressButton('Save');

  expect(screen.getByText('No photo yet')).toBeVisible();
});

it('opens the photo library, under a banner, when camera access is denied', async () => {
  const device = await renderApp({ camera: 'denied' });
  const launchLibrary = jest.spyOn(device.photoSource, 'launchLibrary');

  await pressButton('Quick capture');

  expect(launchLibrary).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Camera access is off.')).toBeVisible();
});

it('deletes the file of a photo that is removed before Save', async () => {
  const device = await renderApp();
  await pressButton('Quick capture');

  await pressButton('Remove photo 1');
  await pressButton('Delete');

  expect(device.listFilePaths()).toEqual([]);
});

it('saves once on a double tap', async () => {
  const device = await renderApp();
  await pressButton('Quick capture');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await simulateEvent(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(device.listRows('plots')).toHaveLength(1);
});

it('says that the photo was not saved when the storage is full', async () => {
  await renderApp({ storage: 'full' });

  await pressButton('Quick capture');

  expect(screen.getByText('Storage full, the photo was not saved')).toBeVisible();
});
