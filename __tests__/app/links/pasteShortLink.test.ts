import { screen } from '@testing-library/react-native';

import { interceptLinkRequests, NAME_ONLY_LINK, PLACE_LINK, SHORT_LINK } from '../../support/links';
import { renderApp } from '../../support/renderApp';
import { advanceTime, enterText, pressButton, simulateEvent } from '../../support/userActions';

const OTHER_SHORT_LINK = 'https://maps.app.goo.gl/XyZ789';

async function pasteText(text: string) {
  const device = await renderApp();
  const requests = interceptLinkRequests(device);
  await pressButton('Paste link');
  await enterText('Link or message', text);
  return { device, requests };
}

it("previews the place behind a map service's short link", async () => {
  const { requests } = await pasteText(SHORT_LINK);
  expect(screen.getByText('Finding the location…')).toBeVisible();

  await simulateEvent(() => requests[0].resolve(PLACE_LINK));

  expect(screen.getByText('Doi Saket')).toBeVisible();
});

it('requests a typed link once, after the last keystroke', async () => {
  const { requests } = await pasteText('https://maps.app.goo.gl/');

  for (const path of ['A', 'Ab', 'AbC', 'AbC1', 'AbC12', 'AbC123']) {
    await enterText('Link or message', `https://maps.app.goo.gl/${path}`);
  }
  await advanceTime(2000);

  expect(requests).toMatchObject([{ url: SHORT_LINK }]);
});

it('saves without waiting for the response', async () => {
  const { device } = await pasteText(SHORT_LINK);

  await pressButton('Save');

  expect(device.listRows('plots')).toMatchObject([{ lat: null, linkStatus: 'pending' }]);
});

it('applies a response that arrives after Save to the open draft', async () => {
  const { requests } = await pasteText(SHORT_LINK);
  await pressButton('Save');

  await simulateEvent(() => requests[0].resolve(PLACE_LINK));

  expect(screen.getByRole('heading', { name: 'Doi Saket' })).toBeVisible();
});

it('does not save the response for an earlier text', async () => {
  const { device, requests } = await pasteText(SHORT_LINK);
  await enterText('Link or message', OTHER_SHORT_LINK);

  await simulateEvent(() => requests[0].resolve(PLACE_LINK));
  await pressButton('Save');

  expect(device.listRows('plots')).toMatchObject([{ lat: null, sourceLink: OTHER_SHORT_LINK }]);
});

it('requests a failed link again on Retry', async () => {
  const { requests } = await pasteText(SHORT_LINK);
  await simulateEvent(() => requests[0].reject());

  await pressButton('Retry');

  expect(requests).toHaveLength(2);
});

it('requests a failed link again on reconnection', async () => {
  const { device, requests } = await pasteText(SHORT_LINK);
  await simulateEvent(() => requests[0].reject());

  await simulateEvent(() => device.setConditions({ network: 'offline' }));
  await simulateEvent(() => device.setConditions({ network: 'online' }));

  expect(requests).toHaveLength(2);
});

it('offers Open link and Place pin when the link ends without coordinates', async () => {
  const { requests } = await pasteText(SHORT_LINK);

  await simulateEvent(() => requests[0].resolve(NAME_ONLY_LINK));

  expect(screen.getByRole('button', { name: 'Open link' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Place pin' })).toBeVisible();
});

describe('a link of a general shortener', () => {
  it('is not requested by pasting or saving it', async () => {
    const { requests } = await pasteText('https://bit.ly/first');

    await pressButton('Save');

    expect(requests).toEqual([]);
  });

  it("is requested after the user's tap", async () => {
    const { requests } = await pasteText('https://bit.ly/first');

    await pressButton('Find the location');

    expect(requests).toMatchObject([{ url: 'https://bit.ly/first' }]);
  });

  it('does not inherit the consent for an earlier link', async () => {
    const { requests } = await pasteText('https://bit.ly/first');
    await pressButton('Find the location');

    await enterText('Link or message', 'https://bit.ly/second');
    await advanceTime(2000);

    expect(requests).toMatchObject([{ url: 'https://bit.ly/first' }]);
  });
});
