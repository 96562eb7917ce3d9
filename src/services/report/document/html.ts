/** HTML or SVG source that is safe to embed. Only the `html` tag creates it. */
export interface Markup {
  readonly source: string;
}

/** As in JSX, false renders nothing. */
type Interpolation = string | number | false | Markup | Markup[];

function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function serializeValue(value: Interpolation): string {
  if (value === false) {
    return '';
  }
  if (Array.isArray(value)) {
    return value.map(serializeValue).join('');
  }
  return typeof value === 'object' ? value.source : escapeText(String(value));
}

/** A template tag that escapes every interpolated string, in text and in quoted attributes. */
export function html(literals: TemplateStringsArray, ...values: Interpolation[]): Markup {
  return { source: String.raw({ raw: literals }, ...values.map(serializeValue)) };
}
