/** The plain text of one card at the top of page 1. */
export interface CardText {
  title: string;
  headline: string;
  /** A falsy line is omitted. */
  lines: (string | false | null | undefined)[];
}
