/** Control characters start a terminal's escape sequences, and the others reorder or break the line around them. */
const ACTS_ON_TERMINAL = /[\p{Control}\p{Bidi_Control}\p{Line_Separator}\p{Paragraph_Separator}]/gu;

/** A rider's text on one line, with whatever a terminal would act on spelled out, such as `\u001b`. */
export const printable = (text: string): string =>
  text.replace(ACTS_ON_TERMINAL, (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`);

/** A rider's text, indented so that none of its lines can pass for one of the command's own. */
export const quoted = (text: string): string =>
  text
    .split(/\r?\n/)
    .map((line) => `  | ${printable(line)}`)
    .join('\n');
