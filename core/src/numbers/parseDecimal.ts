export type DecimalSeparator = '.' | ',';

const UNGROUPED_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

// A grouped number has no leading zero, so "0,250" is a decimal in every locale.
const GROUPED_PATTERNS = {
  '.': /^[1-9]\d{0,2}([, '’]\d{3})+(\.\d*)?$/,
  ',': /^[1-9]\d{0,2}([. '’]\d{3})+(,\d*)?$/,
};

const GROUPING_SEPARATORS = { '.': /[, '’]/g, ',': /[. '’]/g };

/** Returns the non-negative number in `text`, or null when `text` is not one. */
export function parseDecimal(input: {
  text: string;
  decimalSeparator: DecimalSeparator;
}): number | null {
  // NFKC converts full-width digits and no-break spaces to ASCII.
  const text = input.text.normalize('NFKC').trim();
  const ungroupedText = GROUPED_PATTERNS[input.decimalSeparator].test(text)
    ? text.replace(GROUPING_SEPARATORS[input.decimalSeparator], '')
    : text;
  return UNGROUPED_PATTERN.test(ungroupedText) ? Number(ungroupedText.replace(',', '.')) : null;
}
