import { screen } from '@testing-library/react-native';

import type { PlotOutline } from '@/dev/seeds/buildSeed';

import { createTestDevice } from '../../support/createTestDevice';
import { PENDING_DRAFT, PLACE_LINK, SHORT_LINK } from '../../support/links';
import { launchApp } from '../../support/renderApp';
import { advanceTime, pressButton } from '../../support/userActions';

/** Every request fails until the test changes `resolve`. */
async function openDraft(fields: PlotOutline) {
  const device = await createTestDevice({ plots: [{ name: 'Orchard', ...fields }] });
  const resolve = jest
    .spyOn(device.linkResolver, 'resolve')
    .mockRejectedValue(new Error('timeout'));
  await launchApp(device);
  await advanceTime();
  await pressButton(/^Orchard/);
  return { device, resolve };
}

it('opens the source link', async () => {
  const { device } = await openDraft({ sourceLink: SHORT_LINK });
  const openUrl = jest.spyOn(device.systemActions, 'openUrl');

  await pressButton('Open link, maps.app.goo.gl/AbC123');

  expect(openUrl).toHaveBeenCalledWith(SHORT_LINK);
});

it('shows a link with an app scheme without a button', async () => {
  await openDraft({ sourceLink: 'waze://?ll=18.87,99.13' });

  expect(screen.getByText('waze://?ll=18.87,99.13')).toBeVisible();
  expect(screen.queryByRole('button', { name: /waze/ })).toBeNull();
});

it('says that a draft with an unresolvable link needs a pin', async () => {
  await openDraft({ sourceLink: SHORT_LINK, linkStatus: 'unresolvable' });

  expect(screen.getByText('This plot needs a pin')).toBeVisible();
});

it('retries a pending link when the draft is opened', async () => {
  const { resolve } = await openDraft(PENDING_DRAFT);
  await pressButton('Back');
  resolve.mockResolvedValue(PLACE_LINK);

  await pressButton(/^Orchard/);

  expect(screen.getByText('18.87010, 99.13650')).toBeVisible();
});

it('retries a failed link on Retry', async () => {
  const { resolve } = await openDraft(PENDING_DRAFT);
  resolve.mockResolvedValue(PLACE_LINK);

  await pressButton('Retry');

  expect(screen.getByText('18.87010, 99.13650')).toBeVisible();
});

it("resolves a general shortener's link after the user's tap", async () => {
  const { resolve } = await openDraft({
    sourceLink: 'https://bit.ly/plot',
    linkStatus: 'needsConsent',
  });
  expect(resolve).not.toHaveBeenCalled();
  resolve.mockResolvedValue(PLACE_LINK);

  await pressButton('Find the location');

  expect(screen.getByText('18.87010, 99.13650')).toBeVisible();
});
