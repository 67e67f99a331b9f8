import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { generatePlots } from '@/dev/seeds/generatePlots';

import { renderApp, restartApp } from '../../support/renderApp';
import { enterText, pressButton, pressControl, simulateEvent } from '../../support/userActions';

const PLOTS = [
  { name: 'Plot A', price: 100, notes: 'Teak trees' },
  { name: 'Plot B', price: 200, status: 'draft' as const },
  { name: 'Plot C', price: 300, status: 'archived' as const },
];

function listRowNames() {
  return screen.getAllByText(/^Plot [A-C]$/).map((element) => element.props.children);
}

it('reads a row as one sentence', async () => {
  await renderApp({
    plots: [
      {
        name: 'Rice terrace',
        price: 2_850_000,
        areaSqM: 3800,
        lat: 18.91342,
        lng: 98.9441,
        visits: [{ rating: 5 }, { rating: 4 }],
      },
    ],
  });

  expect(screen.getByRole('button', { name: /^Rice terrace/ })).toHaveAccessibleName(
    'Rice terrace, ฿2,850,000, ฿1,200,000 / rai, 2-1-50 rai, Rated 4.5 out of 5, 3.2 km, 2 visits',
  );
});

it('shows the capture date of an untitled plot', async () => {
  await renderApp({ plots: [{ createdAt: new Date(2026, 11, 24, 12).toISOString() }] });

  expect(screen.getByText('24 Dec 2569')).toBeVisible();
});

it('leaves archived plots out by default', async () => {
  await renderApp({ plots: PLOTS });

  expect(listRowNames()).toEqual(['Plot B', 'Plot A']);
});

it.each([
  ['Drafts', 'Plot B'],
  ['Archived', 'Plot C'],
])('lists only the matching plot under %s', async (filterName, expectedName) => {
  await renderApp({ plots: PLOTS });

  await pressControl('checkbox', filterName);

  expect(listRowNames()).toEqual([expectedName]);
});

it('remembers the sort order across a restart', async () => {
  const device = await renderApp({ plots: PLOTS });
  await pressButton('Sort by: Newest');
  await pressControl('radio', 'Price');

  await restartApp(device);

  expect(listRowNames()).toEqual(['Plot A', 'Plot B']);
});

it('explains a sort by distance without location access', async () => {
  await renderApp({ plots: PLOTS, location: 'denied' });
  await pressButton('Sort by: Newest');

  await pressControl('radio', 'Distance');

  expect(screen.getByText('Location access is off.')).toBeVisible();
});

it('searches the notes', async () => {
  await renderApp({ plots: PLOTS });

  await enterText('Search names and notes', 'teak');

  expect(listRowNames()).toEqual(['Plot A']);
});

it('says so when a search finds nothing', async () => {
  await renderApp({ plots: PLOTS });

  await enterText('Search names and notes', 'beach');

  expect(screen.getByText('No plots found')).toBeVisible();
});

it('mounts only the rows near the screen', async () => {
  await renderApp({ plots: generatePlots(500, 0) });

  expect(screen.getAllByText(/5 visits$/).length).toBeLessThan(20);
});

it('loads a photo from the current sandbox root', async () => {
  const device = await renderApp({ plots: [{ photos: ['paddy1'] }] });
  device.fileStore.getUri = (filePath) => `file:///moved/${filePath}`;

  await restartApp(device);

  expect(screen.UNSAFE_getByType(Image).props.source).toEqual({
    uri: 'file:///moved/photos/plot-1-photo-1.jpg',
  });
});

it('shows the placeholder when the photo file is missing', async () => {
  await renderApp({ plots: [{ photos: ['paddy1'] }] });

  await simulateEvent(() => screen.UNSAFE_getByType(Image).props.onError({ error: 'ENOENT' }));

  expect(screen.getByText('No photo yet')).toBeVisible();
});
