/** Markup that is inserted into a template unchanged. */
export type SafeHtml = {markup: string};

type TemplateValue = string | number | SafeHtml | SafeHtml[] | false | null | undefined;

function renderValue(value: TemplateValue): string {
  if (value === false || value === null || value === undefined) {
    return '';
  }
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  if (typeof value === 'object') {
    return value.markup;
  }
  return String(value).replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

/** Template tag that escapes every interpolated string, and omits false, null and undefined. */
export function html(parts: TemplateStringsArray, ...values: TemplateValue[]): SafeHtml {
  return {markup: parts.map((part, index) => part + renderValue(values[index])).join('')};
}

/** Quotes text as a CSS string that can end neither the string nor the style element. */
export function quoteCssString(text: string): string {
  const escapedText = text.replace(
    /["\\<\n\r\f]/g,
    character => `\\${character.charCodeAt(0).toString(16)} `,
  );
  return `"${escapedText}"`;
}
