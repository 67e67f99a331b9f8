import { EventEmitter, once } from 'node:events';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { startLoopbackServer } from '@/__tests__/support/startLoopbackServer';
import { createOsrmRoutingService } from '@/api/osrm/createOsrmRoutingService';
import { createOsrmStubFetch, parseOsrmUrl } from '@/dev/fakes/osrmStub/createOsrmStubFetch';

/** A response that the server never sends. */
export const HANG = Symbol('HANG');

/** Returns a new copy of a recorded response, with the origin and stops of its request. */
export function loadRecording(name) {
  const path = join(__dirname, `../../fixtures/osrm/${name}.json`);
  const recording = JSON.parse(readFileSync(path, 'utf8'));
  const [origin, ...stops] = parseOsrmUrl(recording.requestPath).positions;
  return { ...recording, origin, stops };
}

export function listLegKinds(route) {
  return route.legs.map((leg) => leg.kind);
}

/**
 * Connects the real service to a loopback server. `responses` maps an endpoint to the first
 * response for it, a `{ status, body }` or `HANG`. The OSRM stub answers every other request.
 */
export async function startOsrmServer(responses = {}, stubOptions = {}) {
  const pendingResponses = new Map(Object.entries(responses));
  const fetchFromStub = createOsrmStubFetch(stubOptions);
  const events = new EventEmitter();

  async function getStubResponse(url) {
    const response = await fetchFromStub(url, {});
    return { status: response.status, body: await response.text() };
  }

  const { baseUrl, requests } = await startLoopbackServer(async ({ url }, serverResponse) => {
    const { endpoint } = parseOsrmUrl(url);
    const response = pendingResponses.get(endpoint) ?? (await getStubResponse(url));
    pendingResponses.delete(endpoint);
    if (response === HANG) {
      events.emit('hang');
      return;
    }
    const { status, body } = response;
    serverResponse.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
  });

  return {
    service: createOsrmRoutingService({
      fetch,
      baseUrl,
      userAgent: 'LandPlotDiary/1.0',
      requestIntervalMs: 0,
    }),
    requests,
    listEndpoints: () => requests.map(({ url }) => parseOsrmUrl(url).endpoint),
    waitForHang: () => once(events, 'hang'),
  };
}
