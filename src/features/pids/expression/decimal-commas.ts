const COMMA_NUMBER_PATTERN = /\d+,\d+/g;
const TWO_ARGUMENT_CALL_PATTERN = /\b(min|max|pow)\s*\(/i;

/**
 * Rewrites "x / 10,24" as "x / 10.24". In an expression that calls a function
 * of two arguments, a comma always separates arguments.
 */
export function replaceDecimalCommas(
  text: string,
  replaceNumber = (numberText: string): string => numberText.replace(',', '.')
): string {
  return TWO_ARGUMENT_CALL_PATTERN.test(text)
    ? text
    : text.replace(COMMA_NUMBER_PATTERN, numberText =>
        replaceNumber(numberText)
      );
}
