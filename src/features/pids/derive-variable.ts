import { RAW_VALUE_VARIABLE } from './expression/expression-variables';
import { MAX_VARIABLE_LENGTH } from './pid-limits';

const LETTERS = 'abcdefghijklmnopqrstuvwxyz';

/**
 * Abbreviates `label` to a variable that is not in `usedVariables`:
 * "Engine Speed" gives "es", "IAT" gives "iat" and "Knock Cyl 2" gives "kcb".
 */
export function deriveVariable(
  label: string,
  usedVariables: ReadonlySet<string>
): string {
  for (const candidate of generateCandidates(label)) {
    const variable = candidate.slice(0, MAX_VARIABLE_LENGTH);

    if (
      variable !== '' &&
      variable !== RAW_VALUE_VARIABLE &&
      !usedVariables.has(variable)
    ) {
      return variable;
    }
  }

  throw new Error(`No variable is free among ${usedVariables.size} used ones.`);
}

function* generateCandidates(label: string): Generator<string> {
  const words = (label.toLowerCase().match(/[a-z]+|[1-9]/g) ?? []).map(
    word => LETTERS[Number(word) - 1] ?? word
  );
  const initials = words.map(word => word[0]).join('');
  const stem = words.length > 1 ? initials : words.join('');

  yield stem;

  for (const letter of words.slice(1).join('').slice(1) + LETTERS) {
    yield stem.slice(0, MAX_VARIABLE_LENGTH - 1) + letter;
  }

  for (const first of stem.slice(0, 1) + LETTERS) {
    for (const second of LETTERS) {
      for (const third of LETTERS) {
        yield first + second + third;
      }
    }
  }
}
