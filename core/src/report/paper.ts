export const PAPER_SIZES = {
  letter: { widthPt: 612, heightPt: 792 },
  a4: { widthPt: 595, heightPt: 842 },
} as const;
export type PaperName = keyof typeof PAPER_SIZES;

export const PAGE_MARGIN_PT = 32;

// The regions whose paper size is US Letter in the Unicode CLDR.
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPaperName(regionCode: string | null): PaperName {
  return regionCode !== null && LETTER_REGION_CODES.includes(regionCode) ? 'letter' : 'a4';
}
