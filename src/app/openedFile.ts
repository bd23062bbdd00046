import type { ExternalFile } from '../services/pickers';

const FILE_URL_PATTERN = /^(content|file):\/\//;
/** Requires a letter, so that the end of a date is not an extension. */
const EXTENSION_PATTERN = /\.\d*[a-z]\w*$/i;
const MEDIA_EXTENSION_PATTERN =
  /\.(3gpp?|aac|aif[cf]?|amr|avi|awb|caf|flac|m4[abv]|mk[av]|mov|mp[34]|mpe?g|mpga|og[agv]|opus|qta|wav|webm|wm[av])$/i;

export interface OpenedFileRoute {
  name: 'Upload' | 'Import';
  params: { openedFile: ExternalFile };
}

/** Android appends the name as the fragment. On iOS it ends the path. */
function parseFileUrl(url: string): ExternalFile {
  const [uri, fragment] = url.split('#');
  const encodedName = fragment ?? uri.slice(uri.lastIndexOf('/') + 1);
  try {
    return { uri, name: decodeURIComponent(encodedName) };
  } catch {
    // Android passes on a URL that the sending app did not percent-encode.
    return { uri, name: encodedName };
  }
}

/**
 * Returns the route for a file that another app has opened with this one, or
 * undefined for any other URL. Import explains a format that neither screen reads.
 */
export function getOpenedFileRoute(url: string): OpenedFileRoute | undefined {
  if (!FILE_URL_PATTERN.test(url)) {
    return undefined;
  }
  const openedFile = parseFileUrl(url);
  // A score's format comes from its extension, whereas the server probes media.
  const isMedia =
    MEDIA_EXTENSION_PATTERN.test(openedFile.name) ||
    !EXTENSION_PATTERN.test(openedFile.name);
  return { name: isMedia ? 'Upload' : 'Import', params: { openedFile } };
}
