import { screen } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

const ORCHARD = { name: 'Orchard', visits: [{ visitedAt: '2025-03-01T10:00:00+07:00' }] };

it.each([
  ['th-TH', '1 มี.ค. 2568'],
  ['th-US', '1 มี.ค. 2025'],
  ['ja-TH', '2568年3月1日'],
  ['ja-JP', '2025年3月1日'],
])('takes the calendar from the region of %s: %s', async (locale, expectedDate) => {
  await renderApp({ locale, plots: [ORCHARD] });

  await pressButton(/^Orchard/);

  expect(screen.getByText(expectedDate)).toBeVisible();
});
