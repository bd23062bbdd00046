import type { LinkHost } from '../../api/endpoints.generated';

export interface Link {
  url: string;
  /** In lower case. */
  hostname: string;
}

/** Its groups are the host name, which ends in a top-level domain, and the remainder. */
const ADDRESS = '((?:[a-z0-9-]+\\.)+[a-z]{2,})([/?#][^\\s<>"“”]*)?';
const URL_PATTERN = new RegExp(`https?://${ADDRESS}`, 'i');
const BARE_ADDRESS_PATTERN = new RegExp(`(?:^|\\s)${ADDRESS}`, 'i');
const TRAILING_PUNCTUATION_PATTERN = /[.,;:!?)\]'’]+$/;

/** Finds the first link in pasted text, such as the sentence that an app's Share button writes. */
export function extractLink(text: string): Link | undefined {
  const match = URL_PATTERN.exec(text) ?? BARE_ADDRESS_PATTERN.exec(text);
  if (!match) {
    return undefined;
  }
  const hostname = match[1].toLowerCase();
  const path = (match[2] ?? '').replace(TRAILING_PUNCTUATION_PATTERN, '');
  return { url: `https://${hostname}${path}`, hostname };
}

export function isLinkSupported(
  { hostname }: Link,
  hosts: LinkHost[],
): boolean {
  return hosts
    .flatMap(host => host.domains)
    .some(domain => `.${hostname}`.endsWith(`.${domain}`));
}
