import { createTestServices } from '../support/createTestServices';
import { NAME_ONLY_LINK, PENDING_DRAFT, PLACE_LINK, SHORT_LINK } from '../support/links';

async function createServicesWithDraft(draftFields = {}) {
  const services = await createTestServices({ plots: [{ ...PENDING_DRAFT, ...draftFields }] });
  const resolve = jest.spyOn(services.device.linkResolver, 'resolve').mockResolvedValue(PLACE_LINK);

  function runDuringRequest(operation: () => unknown) {
    resolve.mockImplementation(async () => {
      await operation();
      return PLACE_LINK;
    });
  }
  return { ...services, resolve, runDuringRequest };
}

describe('resolvePendingLink', () => {
  it('stores the location and names the draft after the place', async () => {
    const { device, linkService } = await createServicesWithDraft();

    await linkService.resolvePendingLink('plot-1');

    expect(device.listRows('plots')).toMatchObject([
      { lat: 18.8701, lng: 99.1365, name: 'Doi Saket', placeLabel: 'Doi Saket', linkStatus: null },
    ]);
  });

  it('keeps the place name of a link that ends without coordinates', async () => {
    const { device, linkService, resolve } = await createServicesWithDraft();
    resolve.mockResolvedValue(NAME_ONLY_LINK);

    await linkService.resolvePendingLink('plot-1');

    expect(device.listRows('plots')).toMatchObject([
      { lat: null, name: 'Wat Pa Daet', linkStatus: 'unresolvable' },
    ]);
  });

  it('does not request a dead link twice', async () => {
    const { linkService, resolve } = await createServicesWithDraft();
    resolve.mockResolvedValue(SHORT_LINK);

    await linkService.resolvePendingLink('plot-1');
    await linkService.resolvePendingLink('plot-1');

    expect(resolve).toHaveBeenCalledTimes(1);
  });

  it('requests the link again after a failure', async () => {
    const { device, linkService, resolve } = await createServicesWithDraft();
    resolve.mockRejectedValueOnce(new Error('timeout'));

    await expect(linkService.resolvePendingLink('plot-1')).rejects.toThrow('timeout');
    await linkService.resolvePendingLink('plot-1');

    expect(device.listRows('plots')).toMatchObject([{ lat: 18.8701 }]);
  });

  it('shares one request between concurrent calls', async () => {
    const { linkService, resolve, runDuringRequest } = await createServicesWithDraft();
    runDuringRequest(() => new Promise(setImmediate));

    await Promise.all([
      linkService.resolveShortLink(SHORT_LINK),
      linkService.resolvePendingLink('plot-1'),
    ]);

    expect(resolve).toHaveBeenCalledTimes(1);
  });

  it('makes no request offline', async () => {
    const { device, linkService, resolve } = await createServicesWithDraft();
    device.setConditions({ network: 'offline' });

    await linkService.resolvePendingLink('plot-1');

    expect(resolve).not.toHaveBeenCalled();
  });

  it.each([
    ['a link that needs consent', { linkStatus: 'needsConsent' }],
    ['a pending link that is not a short link', { sourceLink: 'https://example.com/listing' }],
  ])('makes no request for %s', async (_description, draftFields) => {
    const { linkService, resolve } = await createServicesWithDraft(draftFields);

    await linkService.resolvePendingLink('plot-1');

    expect(resolve).not.toHaveBeenCalled();
  });

  it('keeps a pin that the user placed during the request', async () => {
    const { device, linkService, plotService, runDuringRequest } = await createServicesWithDraft();
    runDuringRequest(() => plotService.setPin('plot-1', { lat: 13, lng: 100 }));

    await linkService.resolvePendingLink('plot-1');

    expect(device.listRows('plots')).toMatchObject([{ lat: 13, lng: 100 }]);
  });

  it('keeps a name that the user entered during the request', async () => {
    const { device, linkService, runDuringRequest } = await createServicesWithDraft();
    runDuringRequest(() => device.engine.run("UPDATE plots SET name = 'Orchard'"));

    await linkService.resolvePendingLink('plot-1');

    expect(device.listRows('plots')).toMatchObject([{ name: 'Orchard', lat: 18.8701 }]);
  });

  it('does not restore a plot that was deleted during the request', async () => {
    const { device, linkService, plotService, runDuringRequest } = await createServicesWithDraft();
    runDuringRequest(() => plotService.deletePlot('plot-1'));

    await linkService.resolvePendingLink('plot-1');

    expect(device.listRows('plots')).toEqual([]);
  });
});

describe('grantConsent', () => {
  const draft = { sourceLink: 'https://bit.ly/plot', linkStatus: 'needsConsent' } as const;

  it('applies to one plot only', async () => {
    const { linkService } = await createTestServices({ plots: [draft, draft] });

    await linkService.grantConsent('plot-2');

    expect(await linkService.listPendingPlotIds()).toEqual(['plot-2']);
  });

  it('does nothing after the user placed a pin', async () => {
    const { linkService, plotService } = await createTestServices({ plots: [draft] });
    await plotService.setPin('plot-1', { lat: 13, lng: 100 });

    await linkService.grantConsent('plot-1');

    expect(await linkService.listPendingPlotIds()).toEqual([]);
  });
});
