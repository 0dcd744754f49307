import escapeHtml from 'escape-html';

/** Finished HTML. A plain string is always text, and is escaped wherever it is put. */
export interface Markup {
  html: string;
}

type Child = Markup | string | false | null | undefined;
type Attributes = Record<string, string | number | false | undefined>;

const EMPTY_ELEMENTS = ['img', 'meta'];

export function element(
  name: string,
  attributes: Attributes | null,
  content?: Child | readonly Child[],
): Markup {
  let html = `<${name}`;
  for (const key in attributes) {
    const value = attributes[key];
    if (value !== undefined && value !== false) html += ` ${key}="${escapeHtml(String(value))}"`;
  }
  html += '>';
  for (const child of (Array.isArray(content) ? content : [content]) as Child[]) {
    if (child) html += typeof child === 'string' ? escapeHtml(child) : child.html;
  }
  return { html: EMPTY_ELEMENTS.includes(name) ? html : `${html}</${name}>` };
}
