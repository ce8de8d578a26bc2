// React Native's URL class is incomplete, so links are split here.
const LINK = /^(https?:\/\/)?((?:[\w-]+\.)+[a-z]{2,})(\/[^?#]*)?(?:\?([^#]*))?(?:#(.*))?$/i;
const SURROUNDING_PUNCTUATION = /^[(<"“]+|[>"”.,]+$/g;

export interface Link {
  /** Lower case, without `www.`. */
  host: string;
  /** Still percent-encoded. */
  path: string;
  /** The decoded parameters of both the query and the fragment. */
  parameters: Map<string, string>;
}

/** Decodes `+` and percent escapes. Text with a malformed escape, as in "100% Pizza", keeps it. */
export function decodeComponent(component: string): string {
  const text = component.replaceAll('+', ' ');
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

export function parseParameters(query: string): Map<string, string> {
  const parameters = new Map<string, string>();
  for (const parameter of query.split(/&(?:amp;)?/)) {
    const [name, ...valueParts] = parameter.split('=');
    parameters.set(name, decodeComponent(valueParts.join('=')));
  }
  return parameters;
}

function parseLink(word: string): Link | null {
  const url = word.replace(SURROUNDING_PUNCTUATION, '');
  const match = LINK.exec(word.startsWith('(') ? url.replace(/\)$/, '') : url);
  if (!match) {
    return null;
  }
  const [, scheme, host, path = '', query = '', fragment = ''] = match;
  // "St.Albans" has the form of a bare host name.
  if (!scheme && !path && !query) {
    return null;
  }
  return {
    host: host.toLowerCase().replace(/^www\./, ''),
    path,
    parameters: parseParameters(`${query}&${fragment}`),
  };
}

/** Finds the first link in `text`. Share sheets put a name and an address before it. */
export function findLink(text: string): Link | null {
  const links = text.split(' ').map(parseLink);
  return links.find(link => link !== null) ?? null;
}
