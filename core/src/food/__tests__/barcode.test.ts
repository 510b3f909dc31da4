import { describe, expect, it } from 'vitest';
import { barcodeTextSchema, normalizeBarcode } from '../index.ts';

describe('normalizeBarcode', () => {
  it.each([
    '012345678905',
    '0012345678905',
    '00012345678905',
    '12345678905',
    ' 0 12345-67890 5\n',
    '０１２３４５６７８９０５',
  ])('reads %j as the same GTIN', (text) => {
    expect(normalizeBarcode(text)).toBe('00012345678905');
  });

  it.each([
    ['04252614', '00042100005264'],
    ['01234531', '00012300000451'],
    ['01234543', '00012340000053'],
    ['01234565', '00012345000065'],
    ['012345000065', '00012345000065'],
  ])('expands the UPC-E scan %s to %s', (text, expectedGtin) => {
    expect(normalizeBarcode(text, 'upc_e')).toBe(expectedGtin);
  });

  it('does not expand EAN-8', () => {
    expect(normalizeBarcode('96385074', 'ean8')).toBe('00000096385074');
  });

  it.each(['012345678906', '', '1234565', '000012345678905', '00000000', '01234567890O'])(
    'rejects %j',
    (text) => {
      expect(normalizeBarcode(text)).toBeNull();
    },
  );
});

describe('barcodeTextSchema', () => {
  it.each([
    ['012345678905', ['00012345678905']],
    ['04252614', ['00042100005264']],
    ['96385074', ['00000096385074']],
    ['01234565', ['00012345000065', '00000001234565']],
  ])('reads the typed digits %s as %j', (barcodeText, barcodes) => {
    expect(barcodeTextSchema.parse({ barcodeText })).toEqual({ barcodes });
  });
});
