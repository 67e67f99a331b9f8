import { parseLinkMessage } from '@/core/links/parseLinkMessage';

const PIN_URL = 'https://www.google.com/maps/search/?api=1&query=18.91342,98.9441';
const SHORT_URL = 'https://maps.app.goo.gl/Abc123';
const PIN = { kind: 'location', lat: 18.91342, lng: 98.9441 };

it('reads the text of a shared plot', () => {
  expect(parseLinkMessage(`สวนลำไย\n2-1-50 ไร่\n฿4,250,000\n★ 4.5\n${PIN_URL}`)).toEqual({
    result: PIN,
    sourceUrl: PIN_URL,
    mapLinkCount: 1,
  });
});

describe('result', () => {
  it('is the first of several map links', () => {
    expect(parseLinkMessage(`${PIN_URL} ${SHORT_URL}`).result).toEqual(PIN);
  });

  it('prefers a map link to earlier plain coordinates', () => {
    expect(parseLinkMessage(`13.75630, 100.50180 ${PIN_URL}`).result).toEqual(PIN);
  });

  it('prefers plain coordinates to a general shortener', () => {
    expect(parseLinkMessage('https://bit.ly/abc 18.91342, 98.9441').result).toEqual(PIN);
  });

  it('prefers plain coordinates to an unreadable map link', () => {
    const text = 'https://maps.google.com/?cid=7 18.91342, 98.9441';

    expect(parseLinkMessage(text).result).toEqual(PIN);
  });

  it('is the link of a general shortener when the text has nothing else', () => {
    expect(parseLinkMessage('Map: bit.ly/abc').result).toEqual({
      kind: 'shortLink',
      url: 'https://bit.ly/abc',
    });
  });

  it('ignores a price directly after the link', () => {
    expect(parseLinkMessage(`${PIN_URL}ราคา3.5ล้าน/ไร่`).result).toEqual(PIN);
  });
});

describe('sourceUrl', () => {
  it.each([
    `[map](${SHORT_URL})`,
    `[${SHORT_URL}](${SHORT_URL})`,
    `"${SHORT_URL}",`,
    `<${SHORT_URL}>`,
    `*${SHORT_URL}*`,
    `Maps:${SHORT_URL}...call me`,
    `「${SHORT_URL}」です`,
    `\u200e${SHORT_URL}\u200b`,
    'ตร.ว.sq.wah/พิกัดmaps.app.goo.gl/Abc123ค่ะ',
  ])('excludes the text around the link in %j', (text) => {
    expect(parseLinkMessage(text).sourceUrl).toBe(SHORT_URL);
  });

  it('is the map link, not an earlier link', () => {
    expect(parseLinkMessage(`https://example.com/album ${PIN_URL}`).sourceUrl).toBe(PIN_URL);
  });

  it('is the first URL when none is a map link', () => {
    expect(parseLinkMessage('See https://example.com/a, https://example.com/b').sourceUrl).toBe(
      'https://example.com/a',
    );
  });

  it('is null without a URL', () => {
    expect(parseLinkMessage('400 sq.wah/plot').sourceUrl).toBeNull();
  });
});

describe('mapLinkCount', () => {
  it('counts links that have no space between them', () => {
    expect(parseLinkMessage(`${PIN_URL}และ${SHORT_URL}`).mapLinkCount).toBe(2);
  });

  it('counts links without a scheme that have no space between them', () => {
    expect(parseLinkMessage('maps.app.goo.gl/Aaaและmaps.app.goo.gl/Bbb').mapLinkCount).toBe(2);
  });

  it('counts a repeated link once', () => {
    expect(parseLinkMessage(`${SHORT_URL} ${SHORT_URL}?g_st=il`).mapLinkCount).toBe(1);
  });

  it('does not count links to other products of a map provider', () => {
    const text = `https://drive.google.com/a https://disk.yandex.ru/d/b https://photos.app.goo.gl/c ${PIN_URL}`;

    expect(parseLinkMessage(text).mapLinkCount).toBe(1);
  });

  it('counts plain coordinates in a text without map links', () => {
    expect(parseLinkMessage('A 18.91342, 98.9441 B 18.5001, 98.5001').mapLinkCount).toBe(2);
  });
});
