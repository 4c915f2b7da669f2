/** Stands for the raw value in the expression of a PID that is read. */
export const RAW_VALUE_VARIABLE = 'x';

// Numbers and function names are matched too, so that the "e" of "1e3" and the
// "abs" of "abs(a)" are skipped. Only a variable is captured.
const TOKEN_PATTERN =
  /(?:\d+\.?\d*|\.\d+)(?:e[+-]?\d+)?|[a-z_]\w*\s*\(|([a-z_$\u0080-\uffff][\w$\u0080-\uffff]*)/gi;

/** Returns the distinct variables of `text`, in lower case. */
export function getExpressionVariables(text: string): string[] {
  const variables = Array.from(text.matchAll(TOKEN_PATTERN), match => match[1])
    .filter(variable => variable !== undefined)
    .map(variable => variable.toLowerCase());

  return [...new Set(variables)];
}

/** Replaces all variables in one pass and keeps the rest of `text` as typed. */
export function renameVariables(
  text: string,
  newNames: ReadonlyMap<string, string>
): string {
  return text.replace(
    TOKEN_PATTERN,
    (token, variable?: string) =>
      (variable && newNames.get(variable.toLowerCase())) ?? token
  );
}
