import { decode, Parser } from 'saxen';

import type { Job } from '@/core/job';

import { ImportError } from '../importError';

const CHUNK_LENGTH = 128 * 1024;
// No valid plan or workbook comes near these bounds, which keep time and memory linear.
const MAX_ELEMENT_DEPTH = 256;
const MAX_CHILD_COUNT = 250_000;
/** saxen scans an unfinished tag again with each chunk. */
const MAX_CHUNKS_WITHOUT_ELEMENT = 32;
const MAX_CODE_POINT = 0x10ffff;
const ENTITY_PATTERN = /&(?:#(\d+|x[\da-f]+)|\w+);/gi;

export interface XmlElement {
  /** Without a namespace prefix. */
  readonly name: string;
  /** Not yet decoded: read them with `getAttribute`. */
  readonly rawAttributes: Readonly<Record<string, string | undefined>>;
  readonly children: XmlElement[];
  text: string;
}

interface XmlParseOptions {
  /** The elements to keep below the root. Any other is skipped with its descendants. */
  readonly elementNames: ReadonlySet<string>;
  /** Called as each element closes. Returning true leaves it out of the tree to save memory. */
  readonly consumeElement?: (element: XmlElement) => boolean;
}

/** saxen truncates references above U+FFFF. Entities from a DOCTYPE stay as they are written. */
function decodeEntities(text: string): string {
  if (!text.includes('&')) return text;
  return text.replace(ENTITY_PATTERN, (entity, digits: string | undefined) => {
    if (digits === undefined) return decode(entity);
    // The leading 0 turns `x1F` into the hexadecimal literal `0x1F`, and keeps a decimal value.
    const codePoint = Number(`0${digits}`);
    return codePoint <= MAX_CODE_POINT ? String.fromCodePoint(codePoint) : entity;
  });
}

function refuseMalformedFile(): never {
  throw new ImportError({ reason: 'malformedFile' });
}

/** Returns a parser that appends the root element to `container`. */
function createTreeParser(
  container: XmlElement,
  options: XmlParseOptions,
  onElement: () => void,
): Parser {
  const ancestors: XmlElement[] = [];
  let current = container;
  let skippedDepth = 0;

  function openElement(qualifiedName: string, getAttributes: () => Record<string, string>): void {
    onElement();
    if (ancestors.length + skippedDepth > MAX_ELEMENT_DEPTH) {
      throw new ImportError({ reason: 'limitExceeded', limit: 'outlineLevels' });
    }
    const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
    if (skippedDepth > 0 || (current !== container && !options.elementNames.has(name))) {
      skippedDepth += 1;
      return;
    }
    ancestors.push(current);
    current = { name, rawAttributes: getAttributes(), children: [], text: '' };
  }

  function closeElement(): void {
    if (skippedDepth > 0) {
      skippedDepth -= 1;
      return;
    }
    const element = current;
    current = ancestors.pop() ?? container;
    if (!options.consumeElement?.(element)) current.children.push(element);
    if (current.children.length > MAX_CHILD_COUNT) refuseMalformedFile();
  }

  return new Parser()
    .on('openTag', openElement)
    .on('closeTag', closeElement)
    .on('text', (text) => {
      if (skippedDepth === 0 && current.children.length === 0) current.text += decodeEntities(text);
    })
    .on('cdata', (text) => {
      if (skippedDepth === 0) current.text += text;
    })
    .on('warn', () => {
      // Outside the root element, saxen also warns about the end of a valid DOCTYPE.
      if (current !== container) refuseMalformedFile();
    })
    .on('error', refuseMalformedFile);
}

/** Returns the root element of `text`. */
export function* parseXml(text: string, options: XmlParseOptions): Job<XmlElement> {
  const container: XmlElement = { name: '', rawAttributes: {}, children: [], text: '' };
  let chunksWithoutElement = 0;
  const parser = createTreeParser(container, options, () => (chunksWithoutElement = 0));
  for (let offset = 0; offset < text.length; offset += CHUNK_LENGTH) {
    chunksWithoutElement += 1;
    if (chunksWithoutElement > MAX_CHUNKS_WITHOUT_ELEMENT) refuseMalformedFile();
    parser.write(text.slice(offset, offset + CHUNK_LENGTH));
    yield offset / text.length;
  }
  parser.end();
  return container.children.at(0) ?? refuseMalformedFile();
}

/** Splits a whitespace-separated list into `elementNames`. */
export function listElementNames(names: string): ReadonlySet<string> {
  return new Set(names.split(/\s+/));
}

/** Returns the descendants that are reached through the element names in `path`. */
export function findElements(element: XmlElement, ...path: readonly string[]): XmlElement[] {
  return path.reduce(
    (parents, name) =>
      parents.flatMap(({ children }) => children.filter((child) => child.name === name)),
    [element],
  );
}

/** Returns the text of the first child called `name`, or an empty string. */
export function getChildText(element: XmlElement, name: string): string {
  return element.children.find((child) => child.name === name)?.text ?? '';
}

/** Returns the attribute's value, or an empty string. */
export function getAttribute(element: XmlElement, name: string): string {
  return decodeEntities(element.rawAttributes[name] ?? '');
}
