type Attributes = Record<string, string | number | undefined>;

function indentLines(text: string): string {
  return text.replace(/^/gm, '    ');
}

/** Omits attributes whose value is undefined. Values are not escaped. */
export function formatElement(name: string, attributes: Attributes, children?: string[]): string {
  const attributeLines = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => indentLines(`${key}="${value}"`));
  const startTag = [`<${name}`, ...attributeLines].join('\n');
  return children
    ? [`${startTag}>`, ...children.map(indentLines), `</${name}>`].join('\n')
    : `${startTag} />`;
}
