import {
  getDraftFields,
  getListingSelection,
  isSamePlace,
  parsePastedMessage,
} from '@/core/links/pasteLinkForm';

import { NAME_ONLY_LINK, PLACE_LINK, SHORT_LINK } from '../../support/links';

const LISTING = { areaSqM: 3200, price: 990_000, currency: 'THB' };

function getFieldsForText(text: string, overrides = {}) {
  const { result, sourceUrl, listing } = parsePastedMessage(text, 'en');
  return getDraftFields({
    text,
    sourceUrl,
    link: result.kind === 'shortLink' ? { ...result, status: 'offline' } : result,
    selection: getListingSelection(listing, null, 'USD'),
    pin: null,
    ...overrides,
  });
}

describe('getDraftFields', () => {
  it('names the draft after the place', () => {
    expect(getFieldsForText(PLACE_LINK)).toMatchObject({ name: 'Doi Saket', lat: 18.8701 });
  });

  it('keeps the whole message in the notes', () => {
    expect(getFieldsForText(` Call first ${PLACE_LINK}\n`).notes).toBe(`Call first ${PLACE_LINK}`);
  });

  it.each([PLACE_LINK, 'maps.app.goo.gl/AbC123'])('does not repeat %s in the notes', (text) => {
    expect(getFieldsForText(text).notes).toBeNull();
  });

  it.each(['Behind the temple', NAME_ONLY_LINK])('keeps the unparseable text %s', (text) => {
    expect(getFieldsForText(text).notes).toBe(text);
  });

  it.each([
    [PLACE_LINK, null],
    [SHORT_LINK, 'pending'],
    [NAME_ONLY_LINK, 'unresolvable'],
    ['Behind the temple', null],
  ])('gives %s the link status %s', (text, expectedStatus) => {
    expect(getFieldsForText(text).linkStatus).toBe(expectedStatus);
  });

  it('stores a manual pin with the place name of the link', () => {
    const fields = getFieldsForText(NAME_ONLY_LINK, { pin: { lat: 13, lng: 100 } });

    expect(fields).toMatchObject({ lat: 13, lng: 100, name: 'Wat Pa Daet', linkStatus: null });
  });

  it('stores the price in the currency of the message', () => {
    expect(getFieldsForText(`2 rai, 990,000 baht ${PLACE_LINK}`)).toMatchObject(LISTING);
  });

  it('stores no area or price from a message with several map links', () => {
    const fields = getFieldsForText(`2 rai, 990,000 baht ${PLACE_LINK} ${SHORT_LINK}`);

    expect(fields).toMatchObject({ areaSqM: null, price: null });
  });
});

describe('getListingSelection', () => {
  const userSelection = {
    listing: LISTING,
    isAreaSelected: false,
    isPriceSelected: false,
    currency: 'JPY',
  };

  it('leaves a price without a currency unselected', () => {
    const selection = getListingSelection({ ...LISTING, currency: null }, null, 'USD');

    expect(selection).toMatchObject({ isPriceSelected: false, currency: 'USD' });
  });

  it("keeps the user's selection while the offered values are equal", () => {
    expect(getListingSelection({ ...LISTING }, userSelection, 'USD')).toBe(userSelection);
  });

  it("discards the user's selection when the offered values change", () => {
    const selection = getListingSelection({ ...LISTING, price: 500_000 }, userSelection, 'USD');

    expect(selection).toMatchObject({ isPriceSelected: true, currency: 'THB' });
  });
});

describe('isSamePlace', () => {
  it.each([
    ['a note added to a link', NAME_ONLY_LINK, `${NAME_ONLY_LINK} Call first`, true],
    ['a corrected word', 'Behind the tempel', 'Behind the temple', true],
    ['another link', 'https://example.com/1', 'https://example.com/2', false],
    ['added coordinates', 'Behind the temple', 'Behind the temple 18.8701, 99.1365', false],
    ['a cleared field', 'Behind the temple', '', false],
  ])('compares the texts after %s', (_description, text, editedText, expectedResult) => {
    expect(isSamePlace(text, editedText)).toBe(expectedResult);
  });
});
