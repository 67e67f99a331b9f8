import { normaliseDigits } from '@/core/numbers/normaliseDigits';

describe('normaliseDigits', () => {
  it('converts Thai digits', () => {
    expect(normaliseDigits('๐๑๒๓๔๕๖๗๘๙')).toBe('0123456789');
  });

  it('converts full-width digits and punctuation', () => {
    expect(normaliseDigits('（３５．６８，－１３９．７０）～')).toBe('(35.68,-139.70)~');
  });

  it('leaves other text unchanged', () => {
    expect(normaliseDigits('สันกำแพง ＪＲ駅 ㎡ ½')).toBe('สันกำแพง ＪＲ駅 ㎡ ½');
  });
});
