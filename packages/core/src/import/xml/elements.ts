import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { SAXParser } from 'sax';
import { FileError } from '../../recording/file-error.ts';
import type { Parsing } from '../activity.ts';

/** Names come in lower case and without their namespace prefix. */
export interface ElementHandlers {
  open(name: string, attributes: Record<string, string>): void;
  close(name: string, text: string, parent: string | undefined): void;
}

const SLICE_CHARS = 32 * 1024;
/** Real tracks nest about ten deep. */
const MAX_DEPTH = 64;

const localName = (name: string) => name.slice(name.indexOf(':') + 1);

/** Forgiving, because exporters leave `&` unescaped in names and put spaces before the declaration. */
const forgivingParser = () => new SAXParser(false, { lowercase: true, position: true, maxTagDepth: MAX_DEPTH });

export function rootElementOf(head: Uint8Array): string | undefined {
  const text = legacyHookDecode(head).replace(/<!--[\s\S]*?(-->|$)/g, '');
  const root = /^\s*(?:<[?!][^>]*>\s*)*<([\w:.-]+)/.exec(text)?.[1];
  return root && localName(root.toLowerCase());
}

/** Streams the elements of a document to the handlers. Returns whether the document is whole. */
export function* readElements(bytes: Uint8Array, handlers: ElementHandlers): Parsing<boolean> {
  const xml = legacyHookDecode(bytes);
  const parser = forgivingParser();
  const path: string[] = [];
  let text = '';
  parser.onopentag = (tag) => {
    const name = localName(tag.name);
    path.push(name);
    text = '';
    handlers.open(name, tag.attributes);
  };
  parser.ontext = parser.oncdata = (part) => {
    text += part;
  };
  parser.onclosetag = () => {
    handlers.close(path.pop() ?? '', text, path.at(-1));
    text = '';
  };
  parser.onerror = () => {
    throw new FileError('file_damaged', `The file is damaged: its XML cannot be read at line ${parser.line + 1}.`);
  };
  for (let at = 0; at < xml.length; at += SLICE_CHARS) {
    yield at / xml.length;
    parser.write(xml.slice(at, at + SLICE_CHARS));
  }
  return parser.closedRoot;
}
