import { screen } from '@testing-library/react-native';

import { renderPlotDetail } from '../../support/renderPlotDetail';
import {
  enterText,
  performAccessibilityAction,
  pressButton,
  pressControl,
} from '../../support/userActions';

async function openVisit() {
  const device = await renderPlotDetail({
    visits: [{ visitedAt: '2025-03-01T00:30:00+07:00', rating: 3, photos: ['paddy1'] }],
  });
  await pressButton(/^1 Mar 2568/);
  return device;
}

it('adds a visit with every field', async () => {
  await renderPlotDetail();
  await pressButton('Add visit');

  await pressButton('5 stars');
  await pressControl('radio', 'Sunny');
  await enterText('Weather note', 'Hazy');
  await pressButton('Take a photo');
  await enterText('Thoughts', 'Good view');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: /^6 Jan 2570/ })).toHaveAccessibleName(
    '6 Jan 2570, Rated 5 out of 5, Sunny · Hazy, 1 photo, Good view',
  );
});

it('makes a draft active with its first visit', async () => {
  const device = await renderPlotDetail({ status: 'draft' });
  await pressButton('Add visit');

  await pressButton('Save');

  expect(device.listRows('plots')).toMatchObject([{ status: 'active' }]);
});

it('selects 29 February 2567 and stores it as 2024', async () => {
  const device = await openVisit();
  await pressButton('Date, 1 March 2568');

  await pressButton('Previous year');
  await pressButton('Previous month');
  await pressControl('radio', '29 February 2567');
  await pressButton('Save');

  expect(device.listRows('visits')).toMatchObject([{ visitedAt: '2024-02-29T00:30:00+07:00' }]);
});

it('clears the rating when the selected star is tapped', async () => {
  const device = await openVisit();

  await pressButton('3 stars');
  await pressButton('Save');

  expect(device.listRows('visits')).toMatchObject([{ rating: null }]);
});

it('lets a screen reader adjust the rating', async () => {
  await openVisit();
  const stars = screen.getByRole('adjustable', { name: 'Rating' });

  await performAccessibilityAction('adjustable', 'Rating', 'increment');

  expect(stars).toHaveAccessibilityValue({ text: 'Rated 4 out of 5' });
});

it('deletes the file of a removed photo on Save', async () => {
  const device = await openVisit();

  await pressButton('Remove photo 1');
  await pressButton('Delete');
  await pressButton('Save');

  expect(device.listFilePaths()).toEqual([]);
});

it('deletes an edited visit and its photos after one confirmation', async () => {
  const device = await openVisit();
  await pressButton('Take a photo');

  await pressButton('Delete visit');
  await pressButton('Delete');

  expect(screen.getByText(/^Not visited yet/)).toBeVisible();
  expect(device.listFilePaths()).toEqual([]);
});
