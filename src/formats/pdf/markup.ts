/** HTML that is safe to place in a page. Only `markup` makes it. */
export type Markup = Readonly<{ html: string }>;

type Content = string | number | null | Markup | Markup[];

/** A template tag that escapes every string put into it, so users' text always stays text. */
export function markup(template: TemplateStringsArray, ...contents: Content[]): Markup {
  return { html: template.map((part, i) => part + toHtml(contents[i] ?? null)).join('') };
}

function toHtml(content: Content): string {
  if (content === null) return '';
  if (Array.isArray(content)) return content.map(toHtml).join('');
  if (typeof content === 'object') return content.html;
  return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
