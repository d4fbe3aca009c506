/** Markup that `html` inserts without escaping. */
export interface Html {
  markup: string;
}

type HtmlValue = string | Html | Html[];

function toMarkup(value: HtmlValue): string {
  if (typeof value === 'string') {
    return value.replace(
      /[&<>"']/g,
      character => `&#${character.charCodeAt(0)};`,
    );
  }
  return Array.isArray(value) ? value.map(toMarkup).join('') : value.markup;
}

/** A template tag that escapes every interpolated string. */
export function html(
  literals: TemplateStringsArray,
  ...values: HtmlValue[]
): Html {
  return { markup: String.raw({ raw: literals }, ...values.map(toMarkup)) };
}
