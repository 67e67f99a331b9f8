import { once } from 'node:events';

import { startLoopbackServer } from '@/__tests__/support/startLoopbackServer';
import { createLinkResolver } from '@/api/createLinkResolver';

const SHORT_URL = 'https://maps.app.goo.gl/start';
const PIN_URL = 'https://www.google.com/maps?q=18.91342,98.9441';
const NAME_URL = 'https://www.google.com/maps/place/Teak+Hill';

/** Every request goes to the loopback server, whatever its URL. Unlisted URLs return 404. */
async function startResolver(handlersByUrl) {
  const requestLog = [];
  const { baseUrl, requests } = await startLoopbackServer((request, response) => {
    const handleRequest = handlersByUrl[decodeURIComponent(request.url.slice(1))];
    (handleRequest ?? respondWithStatus(404))(request, response);
  });
  const resolver = createLinkResolver({
    userAgent: 'LandPlotDiary/1.0',
    fetch: (url, init) => {
      requestLog.push(`${init.method} ${url}`);
      return fetch(`${baseUrl}/${encodeURIComponent(url)}`, { ...init, redirect: 'manual' });
    },
  });
  return { resolver, requestLog, requests };
}

function respondWithStatus(status, headers = {}) {
  return (_request, response) => response.writeHead(status, headers).end();
}

function redirectTo(location) {
  return respondWithStatus(302, { location });
}

afterEach(() => {
  jest.useRealTimers();
});

describe('a link that leads to coordinates', () => {
  it('follows a redirect chain without requesting the hop that has coordinates', async () => {
    const { resolver, requestLog } = await startResolver({
      [SHORT_URL]: redirectTo('https://goo.gl/maps/next'),
      'https://goo.gl/maps/next': redirectTo(PIN_URL),
    });

    expect(await resolver.resolve(SHORT_URL)).toBe(PIN_URL);
    expect(requestLog).toEqual([`HEAD ${SHORT_URL}`, 'HEAD https://goo.gl/maps/next']);
  });

  it.each([
    ['status 405', respondWithStatus(405)],
    ['status 501', respondWithStatus(501)],
    ['status 200', respondWithStatus(200)],
    ['a closed connection', (request) => request.socket.destroy()],
  ])('sends GET after HEAD ends with %s', async (_description, handleHead) => {
    const handlersByMethod = { HEAD: handleHead, GET: redirectTo(PIN_URL) };
    const { resolver } = await startResolver({
      [SHORT_URL]: (request, response) => handlersByMethod[request.method](request, response),
    });

    expect(await resolver.resolve(SHORT_URL)).toBe(PIN_URL);
  });

  it('resolves a relative Location against the current hop', async () => {
    const { resolver } = await startResolver({
      'https://yandex.ru/maps/-/abc': redirectTo('/maps/?pt=38.2146,55.4829'),
    });

    expect(await resolver.resolve('https://yandex.ru/maps/-/abc')).toBe(
      'https://yandex.ru/maps/?pt=38.2146,55.4829',
    );
  });

  it('requests the target of a consent page instead of the page', async () => {
    const targetUrl = 'https://maps.google.com/?cid=42';
    const { resolver } = await startResolver({
      [SHORT_URL]: redirectTo(
        `https://consent.google.com/m?continue=${encodeURIComponent(targetUrl)}`,
      ),
      [targetUrl]: redirectTo(PIN_URL),
    });

    expect(await resolver.resolve(SHORT_URL)).toBe(PIN_URL);
  });
});

describe('requests', () => {
  it('upgrades http to https', async () => {
    const { resolver, requestLog } = await startResolver({ [SHORT_URL]: redirectTo(PIN_URL) });

    await resolver.resolve('http://maps.app.goo.gl/start');

    expect(requestLog).toEqual([`HEAD ${SHORT_URL}`]);
  });

  it('sends the User-Agent of the app', async () => {
    const { resolver, requests } = await startResolver({ [SHORT_URL]: redirectTo(PIN_URL) });

    await resolver.resolve(SHORT_URL);

    expect(requests[0].headers['user-agent']).toBe('LandPlotDiary/1.0');
  });

  it('closes the connection instead of downloading a response body', async () => {
    let connectionClosed;
    const { resolver } = await startResolver({
      [SHORT_URL]: (request, response) => {
        if (request.method === 'HEAD') return response.end();
        connectionClosed = once(response, 'close');
        response.write('first chunk of an unterminated body');
      },
    });

    expect(await resolver.resolve(SHORT_URL)).toBe(SHORT_URL);
    await connectionClosed;
  });

  it.each([
    'https://127.0.0.1/',
    'https://192.0.2.1/',
    'https://2130706433/',
    'https://0x7f.0x1/',
    'https://[::1]/',
    'https://localhost/',
    'https://localhost./',
    'https://app.localhost/',
    'https://printer.local/',
    'https://router/',
    'https://maps.google.com@127.0.0.1/',
    'https://example.com:8443/',
    'file:///example.txt',
    'intent://example.com/#Intent;end',
  ])('does not follow a redirect to %s', async (location) => {
    const { resolver, requestLog } = await startResolver({ [SHORT_URL]: redirectTo(location) });

    expect(await resolver.resolve(SHORT_URL)).toBe(SHORT_URL);
    expect(requestLog).toEqual([`HEAD ${SHORT_URL}`]);
  });
});

describe('a link that ends without coordinates', () => {
  it('returns a dead link unchanged', async () => {
    const { resolver } = await startResolver({});

    expect(await resolver.resolve(SHORT_URL)).toBe(SHORT_URL);
  });

  it('returns the link unchanged when Location is not a URL', async () => {
    const { resolver } = await startResolver({ [SHORT_URL]: redirectTo('https://') });

    expect(await resolver.resolve(SHORT_URL)).toBe(SHORT_URL);
  });

  it('returns the last hop that has a place name', async () => {
    const { resolver } = await startResolver({
      [SHORT_URL]: redirectTo(NAME_URL),
      [NAME_URL]: redirectTo('https://example.com/unsupported-browser'),
    });

    expect(await resolver.resolve(SHORT_URL)).toBe(NAME_URL);
  });

  it('requests each URL of a loop once', async () => {
    const { resolver, requestLog } = await startResolver({
      [SHORT_URL]: redirectTo('/other'),
      'https://maps.app.goo.gl/other': redirectTo(SHORT_URL),
    });

    expect(await resolver.resolve(SHORT_URL)).toBe(SHORT_URL);
    expect(requestLog).toHaveLength(2);
  });

  it.each([
    [5, PIN_URL],
    [6, `${SHORT_URL}0`],
  ])('follows at most 5 redirects: a chain of %i returns %s', async (hopCount, expectedUrl) => {
    const urls = Array.from({ length: hopCount }, (_, index) => `${SHORT_URL}${index}`);
    const { resolver } = await startResolver(
      Object.fromEntries(urls.map((url, index) => [url, redirectTo(urls[index + 1] ?? PIN_URL)])),
    );

    expect(await resolver.resolve(urls[0])).toBe(expectedUrl);
  });
});

describe('a retryable failure', () => {
  it.each([408, 429, 500, 503])('rejects on status %i', async (status) => {
    const { resolver } = await startResolver({ [SHORT_URL]: respondWithStatus(status) });

    await expect(resolver.resolve(SHORT_URL)).rejects.toThrow(`HTTP status ${status}`);
  });

  it('rejects when the connection fails', async () => {
    const { resolver } = await startResolver({
      [SHORT_URL]: (request) => request.socket.destroy(),
    });

    await expect(resolver.resolve(SHORT_URL)).rejects.toMatchObject({ isAxiosError: true });
  });

  it('rejects when a slow hop and a hanging hop take 10 s in total', async () => {
    const { resolver } = await startResolver({
      [SHORT_URL]: (request, response) => {
        jest.advanceTimersByTime(6000);
        redirectTo('/hang')(request, response);
      },
      'https://maps.app.goo.gl/hang': () => jest.advanceTimersByTime(4000),
    });
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

    await expect(resolver.resolve(SHORT_URL)).rejects.toThrow('timed out after 10000 ms');
  });
});
