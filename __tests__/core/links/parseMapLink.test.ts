import * as fc from 'fast-check';

import fixtures from '@/__tests__/fixtures/map-links.json';
import { getDistanceM } from '@/core/geo/getDistanceM';
import { parseMapLink } from '@/core/links/parseMapLink';

function listFixtures(kind) {
  return fixtures.filter(({ expected }) => expected.kind === kind);
}

describe('fixtures', () => {
  it.each(listFixtures('location'))('locates $id', ({ input, expected, toleranceM }) => {
    expect(getDistanceM(parseMapLink(input), expected)).toBeLessThanOrEqual(toleranceM);
  });

  it.each(fixtures.filter(({ expected }) => expected.label))('names $id', ({ input, expected }) => {
    expect(parseMapLink(input)).toHaveProperty('label', expected.label);
  });

  it.each(listFixtures('shortLink'))('finds the short link in $id', ({ input, expected }) => {
    expect(parseMapLink(input)).toEqual(expected);
  });

  it.each(listFixtures('unparseable'))('refuses $id', ({ input }) => {
    expect(parseMapLink(input).kind).toBe('unparseable');
  });
});

describe('length limit', () => {
  it('reads 20,000 characters', () => {
    expect(parseMapLink('18.7529, 99.0834'.padEnd(20_000)).kind).toBe('location');
  });

  it('refuses 20,001 characters', () => {
    expect(parseMapLink('18.7529, 99.0834'.padEnd(20_001)).kind).toBe('unparseable');
  });
});

it('never throws or returns a position out of range', () => {
  const fixtureText = fc.constantFrom(...fixtures.map(({ input }) => input));
  const insertion = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 4 }),
    fc.integer().map(String),
    fc.constantFrom(...'%/?&=@!,.+-~|()" \ud800', '%E0', '0x0', '1e9'),
    fixtureText,
  );
  const mutatedText = fc
    .tuple(fixtureText, fc.nat(), fc.nat(6), insertion)
    .map(([text, offset, deleteCount, insertedText]) => {
      const index = offset % text.length;
      return text.slice(0, index) + insertedText + text.slice(index + deleteCount);
    });

  fc.assert(
    fc.property(fc.oneof(mutatedText, fc.string({ unit: 'binary' })), (text) => {
      const { lat = 0, lng = 0 } = parseMapLink(text);
      expect(Math.abs(lat)).toBeLessThanOrEqual(90);
      expect(Math.abs(lng)).toBeLessThanOrEqual(180);
    }),
    { seed: 1, numRuns: 3000 },
  );
});
