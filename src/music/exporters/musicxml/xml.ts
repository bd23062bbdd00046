import { escapeXml } from '../escapeXml';

export interface XmlNode {
  name: string;
  attributes: Record<string, string | number | undefined>;
  content: string | XmlNode[];
}

/** A falsy child is left out, so that callers can write `condition && createElement(...)`. */
export type XmlChild = XmlNode | false | '' | null | undefined;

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

export function formatXml(
  { name, attributes, content }: XmlNode,
  indent = '',
): string {
  const attributeText = Object.entries(attributes)
    .map(([key, value]) =>
      value === undefined ? '' : ` ${key}="${escapeXml(String(value))}"`,
    )
    .join('');
  const tagStart = `${indent}<${name}${attributeText}`;
  if (content.length === 0) {
    return `${tagStart}/>\n`;
  }
  if (typeof content === 'string') {
    return `${tagStart}>${escapeXml(content)}</${name}>\n`;
  }
  const body = content.map(child => formatXml(child, `${indent}  `)).join('');
  return `${tagStart}>\n${body}${indent}</${name}>\n`;
}
