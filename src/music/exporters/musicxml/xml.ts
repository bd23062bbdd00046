import { escapeUTF8 } from 'entities';

export interface XmlNode {
  name: string;
  attributes: Record<string, string | number | undefined>;
  content: string | XmlNode[];
}

/** A falsy child is left out, so that callers can write `condition && createElement(...)`. */
export type XmlChild = XmlNode | false | '' | null | undefined;

// eslint-disable-next-line no-control-regex -- XML 1.0 forbids these characters even when escaped.
const FORBIDDEN_CHARACTER_PATTERN = /[\0-\x08\v\f\x0e-\x1f\ufffe\uffff]/g;

export function createElement(
  name: string,
  content: string | number | XmlChild[] = [],
  attributes: XmlNode['attributes'] = {},
): XmlNode {
  return {
    name,
    attributes,
    content: Array.isArray(content)
      ? content.flatMap(child => child || [])
      : String(content),
  };
}

/** Returns undefined when no child remains. */
export function createOptionalElement(
  name: string,
  children: XmlChild[],
  attributes?: XmlNode['attributes'],
): XmlNode | undefined {
  return children.some(Boolean)
    ? createElement(name, children, attributes)
    : undefined;
}

function escapeText(text: string): string {
  return escapeUTF8(text.replace(FORBIDDEN_CHARACTER_PATTERN, ''));
}

export function formatXml(
  { name, attributes, content }: XmlNode,
  indent = '',
): string {
  const attributeText = Object.entries(attributes)
    .map(([key, value]) =>
      value === undefined ? '' : ` ${key}="${escapeText(String(value))}"`,
    )
    .join('');
  const tagStart = `${indent}<${name}${attributeText}`;
  if (content.length === 0) {
    return `${tagStart}/>\n`;
  }
  const body =
    typeof content === 'string'
      ? escapeText(content)
      : `\n${content
          .map(child => formatXml(child, `${indent}  `))
          .join('')}${indent}`;
  return `${tagStart}>${body}</${name}>\n`;
}
