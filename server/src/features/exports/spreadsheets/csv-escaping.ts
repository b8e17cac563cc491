// Excel evaluates a CSV field that starts with one of these characters. Leading apostrophes are
// matched too, which makes the escaping reversible for a text such as `'=1`.
const FORMULA_PATTERN = /^'*[=+\-@\t\r＝＋－＠]/;

export function escapeCsvText(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

/** The inverse of `escapeCsvText`. */
export function unescapeCsvText(field: string): string {
  return field.startsWith("'") && FORMULA_PATTERN.test(field) ? field.slice(1) : field;
}
