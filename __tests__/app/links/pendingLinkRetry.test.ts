import { screen } from '@testing-library/react-native';

import { createTestDevice, type TestDeviceOptions } from '../../support/createTestDevice';
import { interceptLinkRequests, PENDING_DRAFT, PLACE_LINK, SHORT_LINK } from '../../support/links';
import { launchApp } from '../../support/renderApp';
import { advanceTime, simulateEvent } from '../../support/userActions';

async function launchWithPendingDraft(options?: TestDeviceOptions) {
  const device = await createTestDevice({ plots: [PENDING_DRAFT], ...options });
  const requests = interceptLinkRequests(device);
  await launchApp(device);
  await advanceTime();
  return { device, requests };
}

it('resolves a pending link at launch and updates the list', async () => {
  const { requests } = await launchWithPendingDraft();

  await simulateEvent(() => requests[0].resolve(PLACE_LINK));

  expect(screen.getByText('Doi Saket')).toBeVisible();
});

it('makes no request before the first list row is on screen', async () => {
  const device = await createTestDevice({ plots: [{ ...PENDING_DRAFT, name: 'Orchard' }] });
  const rowCountsAtRequest: number[] = [];
  device.linkResolver.resolve = async () => {
    rowCountsAtRequest.push(screen.queryAllByText('Orchard').length);
    return PLACE_LINK;
  };

  await launchApp(device);
  await advanceTime();

  expect(rowCountsAtRequest).toEqual([1]);
});

it('requests a pending link on reconnection', async () => {
  const { device, requests } = await launchWithPendingDraft({ network: 'offline' });
  expect(requests).toEqual([]);

  await simulateEvent(() => device.setConditions({ network: 'online' }));

  expect(requests).toMatchObject([{ url: SHORT_LINK }]);
});

it('retries a failed link on return to the foreground', async () => {
  const { device, requests } = await launchWithPendingDraft();
  await simulateEvent(() => requests[0].reject());

  await simulateEvent(() => device.isForeground.setValue(false));
  await simulateEvent(() => device.isForeground.setValue(true));

  expect(requests).toHaveLength(2);
});

it('does not retry a failed link in a loop', async () => {
  const { requests } = await launchWithPendingDraft();

  await simulateEvent(() => requests[0].reject());
  await advanceTime(60_000);

  expect(requests).toHaveLength(1);
});

it('continues with the next link after a failure', async () => {
  const newerDraft = { ...PENDING_DRAFT, sourceLink: 'https://maps.app.goo.gl/XyZ789' };
  const { requests } = await launchWithPendingDraft({ plots: [PENDING_DRAFT, newerDraft] });

  await simulateEvent(() => requests[0].reject());

  expect(requests).toMatchObject([{ url: newerDraft.sourceLink }, { url: SHORT_LINK }]);
});
