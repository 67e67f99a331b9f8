import { createOsrmRoutingService } from '@/api/osrm/createOsrmRoutingService';
import { createOsrmStubFetch } from '@/dev/fakes/osrmStub/createOsrmStubFetch';

const ORIGIN = { lat: 18, lng: 99 };
const STOPS = Array.from({ length: 9 }, (_, index) => ({ lat: 18.1 + index / 10, lng: 99 }));

function createService({ latencyMs = 0, ...stubOptions } = {}) {
  const fetchFromStub = createOsrmStubFetch(stubOptions);
  const requestTimesMs = [];
  async function fetch(url, init) {
    requestTimesMs.push(Date.now());
    await new Promise((resolve) => setTimeout(resolve, latencyMs));
    return fetchFromStub(url, init);
  }
  const service = createOsrmRoutingService({
    fetch,
    baseUrl: 'http://127.0.0.1',
    userAgent: 'test',
  });
  return { service, requestTimesMs };
}

/** Advances the clock by 10 s and returns the status that each call has then. */
async function getStatusesAtTimeout(calls) {
  const statuses = calls.map(() => 'pending');
  calls.forEach((call, index) =>
    call.then(
      () => (statuses[index] = 'fulfilled'),
      () => (statuses[index] = 'rejected'),
    ),
  );
  await jest.advanceTimersByTimeAsync(10_000);
  return statuses;
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

it('sends one request a second across concurrent calls', async () => {
  const { service, requestTimesMs } = createService();

  await getStatusesAtTimeout([service.optimise(ORIGIN, STOPS), service.getRoute(ORIGIN, STOPS)]);

  expect(requestTimesMs).toEqual([0, 1000, 2000]);
});

it('sends at once after an idle second', async () => {
  const { service, requestTimesMs } = createService();

  await getStatusesAtTimeout([service.getRoute(ORIGIN, STOPS)]);
  await getStatusesAtTimeout([service.getRoute(ORIGIN, STOPS)]);

  expect(requestTimesMs).toEqual([0, 10_000]);
});

it('does not delay a call behind 20 aborted calls', async () => {
  const { service, requestTimesMs } = createService();
  const controller = new AbortController();
  const calls = [
    service.getRoute(ORIGIN, STOPS),
    ...Array.from({ length: 20 }, () => service.getRoute(ORIGIN, STOPS, controller.signal)),
    service.getRoute(ORIGIN, STOPS),
  ];

  controller.abort();
  await getStatusesAtTimeout(calls);

  expect(requestTimesMs).toEqual([0, 1000]);
});

it('rejects a call that is aborted in the queue', async () => {
  const { service } = createService();
  const controller = new AbortController();
  const calls = [
    service.getRoute(ORIGIN, STOPS),
    service.optimise(ORIGIN, STOPS, controller.signal),
  ];

  controller.abort();

  expect(await getStatusesAtTimeout(calls)).toEqual(['fulfilled', 'rejected']);
});

it('rejects at 10 s when an unreachable stop needs three requests of 4 s', async () => {
  const { service } = createService({ latencyMs: 4000, isOnIsland: ({ lat }) => lat > 18.85 });

  expect(await getStatusesAtTimeout([service.getRoute(ORIGIN, STOPS)])).toEqual(['rejected']);
});

it('resolves at 10 s when /trip and /table take 6 s each', async () => {
  const { service } = createService({ latencyMs: 6000 });

  expect(await getStatusesAtTimeout([service.optimise(ORIGIN, STOPS)])).toEqual(['fulfilled']);
});
