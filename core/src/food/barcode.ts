import { z } from 'zod';

export const BARCODE_TYPES = ['ean13', 'ean8', 'upc_a', 'upc_e'] as const;
export type BarcodeType = (typeof BARCODE_TYPES)[number];

const GTIN_LENGTH = 14;

function hasValidCheckDigit(gtin: string): boolean {
  const weightedSum = [...gtin].reduce(
    (total, digit, index) => total + Number(digit) * (index % 2 === 0 ? 3 : 1),
    0,
  );
  return weightedSum % 10 === 0;
}

/** Returns the UPC-A form of an 8-digit UPC-E code. Its seventh digit says where the zeros go. */
function expandUpcE(digits: string): string {
  const mode = digits.charAt(6);
  const checkDigit = digits.charAt(7);
  if (mode <= '2') return `${digits.slice(0, 3)}${mode}0000${digits.slice(3, 6)}${checkDigit}`;
  if (mode === '3') return `${digits.slice(0, 4)}00000${digits.slice(4, 6)}${checkDigit}`;
  if (mode === '4') return `${digits.slice(0, 5)}00000${digits.charAt(5)}${checkDigit}`;
  return `${digits.slice(0, 6)}0000${mode}${checkDigit}`;
}

/**
 * Returns `text` as a 14-digit GTIN, or null when its length or check digit is wrong. UPC-E and
 * EAN-8 both have 8 digits, so a code is expanded only when `type` is `upc_e`.
 */
export function normalizeBarcode(text: string, type?: BarcodeType): string | null {
  const digits = text.normalize('NFKC').replace(/[\s-]/g, '');
  if (!/^\d{8,14}$/.test(digits) || Number(digits) === 0) return null;

  const isUpcE = type === 'upc_e' && digits.length === 8;
  const gtin = (isUpcE ? expandUpcE(digits) : digits).padStart(GTIN_LENGTH, '0');
  return hasValidCheckDigit(gtin) ? gtin : null;
}

/** Returns the GTINs that typed digits can mean: 8 digits from 0 can be UPC-E or EAN-8. */
function listBarcodeCandidates(text: string): string[] {
  const types: BarcodeType[] = /^\s*0/.test(text.normalize('NFKC')) ? ['upc_e', 'ean8'] : ['ean8'];
  return [...new Set(types.flatMap((type) => normalizeBarcode(text, type) ?? []))];
}

export const barcodeTextSchema = z
  .object({
    barcodeText: z
      .string()
      .trim()
      .min(1, 'Enter the number under the barcode.')
      .refine(
        (text) => listBarcodeCandidates(text).length > 0,
        'That isn’t a valid barcode. Check each digit, including the small ones at both ends.',
      ),
  })
  .transform(({ barcodeText }) => ({ barcodes: listBarcodeCandidates(barcodeText) }));
