import escapeHtml from 'escape-html';

// The symbol is private to this module, so only `markup` can mark a string as safe.
const SOURCE = Symbol('markup source');

/** HTML or SVG in which every interpolated string has been escaped. */
export interface Markup {
  readonly [SOURCE]: string;
}

/** `false`, null and undefined render nothing. */
export type MarkupValue = Markup | string | number | false | null | undefined | MarkupValue[];

export function serializeMarkup(value: MarkupValue): string {
  if (value === false || value === null || value === undefined) return '';
  if (Array.isArray(value)) return value.map(serializeMarkup).join('');
  return typeof value === 'object' ? value[SOURCE] : escapeHtml(String(value));
}

/** The tag of every template in the report. Attribute values must be quoted. */
export function markup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return {
    [SOURCE]: literals.map((literal, index) => literal + serializeMarkup(values[index])).join(''),
  };
}
