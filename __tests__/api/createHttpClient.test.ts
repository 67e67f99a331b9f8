import { startLoopbackServer } from '@/__tests__/support/startLoopbackServer';
import { createHttpClient } from '@/api/createHttpClient';

const client = createHttpClient({ fetch, userAgent: 'LandPlotDiary/1.0' });

it('sends the User-Agent', async () => {
  const server = await startLoopbackServer((_request, response) => response.end());

  await client.get(server.baseUrl);

  expect(server.requests[0].headers['user-agent']).toBe('LandPlotDiary/1.0');
});

it('stops at a redirect', async () => {
  const server = await startLoopbackServer((_request, response) =>
    response.writeHead(302, { Location: '/next' }).end(),
  );

  expect(await client.get(server.baseUrl)).toMatchObject({
    status: 302,
    headers: { location: '/next' },
  });
});

it('resolves with the body of an error status', async () => {
  const server = await startLoopbackServer((_request, response) =>
    response.writeHead(400).end('{"code":"NoRoute"}'),
  );

  expect(await client.get(server.baseUrl)).toMatchObject({
    status: 400,
    data: { code: 'NoRoute' },
  });
});

it('tells fetch to omit cookies', async () => {
  const fetchMock = jest.fn(async () => new Response());

  await createHttpClient({ fetch: fetchMock, userAgent: 'test' }).get('http://127.0.0.1/');

  expect(fetchMock).toHaveBeenCalledWith(
    'http://127.0.0.1/',
    expect.objectContaining({ credentials: 'omit' }),
  );
});
