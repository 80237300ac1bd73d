import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { SAXParser } from 'sax';
import { FileError } from '../../recording/file-error.ts';
import type { Parsing } from '../activity.ts';
import { skimForLength } from './skim.ts';

/** Names come in lower case and without their namespace prefix. */
export interface ElementHandlers {
  open(name: string, attributes: Record<string, string>): void;
  close(name: string, text: string, parent: string | undefined): void;
}

const SLICE_CHARS = 16 * 1024;
// Far beyond any real track. Without these bounds a hostile file could take minutes and gigabytes.
const MAX_DEPTH = 64;
const MAX_TAG_CHARS = 64 * 1024;
const MAX_TEXT_CHARS = 4 * 1024;

const localName = (name: string) => name.slice(name.indexOf(':') + 1);

export function rootElementOf(head: Uint8Array): string | undefined {
  const text = legacyHookDecode(head).replace(/<!--[\s\S]*?(-->|$)/g, '');
  const root = /<([\w:.-]+)/.exec(text)?.[1];
  return root && text.trimStart().startsWith('<') ? localName(root.toLowerCase()) : undefined;
}

/** Streams the elements of a document to the handlers. Returns whether the document is whole. */
export function* readElements(bytes: Uint8Array, handlers: ElementHandlers): Parsing<boolean> {
  const xml = legacyHookDecode(bytes);
  yield* skimForLength(xml);
  // Not strict, because exporters leave `&` unescaped in names and put spaces before the declaration.
  const parser = new SAXParser(false, { lowercase: true, position: true, maxTagDepth: MAX_DEPTH });
  const path: string[] = [];
  let text = '';
  let isInTag = false;
  const refuse = () => {
    throw new FileError('file_damaged', `The file is damaged: its XML cannot be read at line ${parser.line + 1}.`);
  };
  parser.onerror = refuse;
  parser.onopentagstart = () => {
    isInTag = true;
  };
  parser.onopentag = (tag) => {
    isInTag = false;
    const name = localName(tag.name);
    path.push(name);
    text = '';
    handlers.open(name, tag.attributes);
  };
  parser.ontext = parser.oncdata = (part) => {
    if (text.length < MAX_TEXT_CHARS) text += part;
  };
  parser.onclosetag = () => {
    handlers.close(path.pop() ?? '', text, path.at(-1));
    text = '';
  };
  for (let at = 0; at < xml.length; at += SLICE_CHARS) {
    yield at / xml.length;
    parser.write(xml.slice(at, at + SLICE_CHARS)).flush();
    if (isInTag && parser.position - parser.startTagPosition > MAX_TAG_CHARS) refuse();
  }
  return parser.closedRoot;
}
