import { decodeXML } from 'entities';
import { Parser } from 'saxen';
import { ImportError } from '../importError';
import type { Incremental } from '../incremental';
import { assertWithinLimit } from '../limits';

export interface XmlElement {
  name: string;
  attributes: Partial<Record<string, string>>;
  children: XmlElement[];
  /** Character data with its entities unresolved; read it with `getText`. */
  rawText: string;
}

export interface XmlHandler {
  /** Attributes are costly to tokenise, so only these elements get theirs. */
  namesWithAttributes: ReadonlySet<string>;
  /** Called as each element closes. Returns true to keep it out of its parent's `children`. */
  consumeElement(element: XmlElement, ancestors: XmlElement[]): boolean;
}

const CHUNK_LENGTH = 32 * 1024;
const NO_ATTRIBUTES = {};

function createParser(handler: XmlHandler): Parser {
  const ancestors: XmlElement[] = [];
  let openElement: XmlElement | undefined;
  let elementCount = 0;
  const appendText = (rawText: string): void => {
    if (openElement) {
      openElement.rawText += rawText;
    }
  };
  return new Parser()
    .on('openTag', (name, getAttributes) => {
      const attributes = handler.namesWithAttributes.has(name)
        ? getAttributes()
        : NO_ATTRIBUTES;
      openElement = { name, attributes, children: [], rawText: '' };
      ancestors.push(openElement);
      assertWithinLimit('nestingTooDeep', ancestors.length);
      elementCount++;
      assertWithinLimit('tooManySymbols', elementCount);
    })
    .on('text', appendText)
    .on('cdata', text => appendText(text.replace(/&/g, '&amp;')))
    .on('closeTag', () => {
      openElement = undefined;
      const element = ancestors.pop();
      if (element && !handler.consumeElement(element, ancestors)) {
        ancestors[ancestors.length - 1]?.children.push(element);
      }
    });
}

/** Reads a document in chunks, so that it is never in memory as a whole tree. */
export function* readXml(text: string, handler: XmlHandler): Incremental<void> {
  let offset = 0;
  const parser = createParser(handler).on('error', (error, getContext) => {
    const line =
      text.slice(0, offset).split(/\r\n?|\n/).length + getContext().line;
    throw new ImportError('invalidSyntax', `malformed XML: ${error.message}`, {
      line,
    });
  });
  while (offset < text.length) {
    const endOffset =
      text.indexOf('>', offset + CHUNK_LENGTH) + 1 || text.length;
    parser.write(text.slice(offset, endOffset));
    offset = endOffset;
    yield offset / text.length;
  }
  parser.end();
}

export function findChild(
  parent: XmlElement | undefined,
  name: string,
): XmlElement | undefined {
  return parent?.children.find(child => child.name === name);
}

export function findChildren(
  parent: XmlElement | undefined,
  name: string,
): XmlElement[] {
  return parent?.children.filter(child => child.name === name) ?? [];
}

/** Returns the trimmed text of an element, or an empty string for a missing one. */
export function getText(element: XmlElement | undefined): string {
  const text = element?.rawText.trim() ?? '';
  return /[&\r]/.test(text) ? decodeXML(text.replace(/\r\n?/g, '\n')) : text;
}

export function getChildText(
  parent: XmlElement | undefined,
  name: string,
): string {
  return getText(findChild(parent, name));
}
