import { parseDecimal } from '../../lib/decimal';
import { appendUnit } from '../../lib/format';

const MAX_EQUATION_LENGTH = 500;
const TERM_PATTERN = /^([a-z]+)\s*(>=|<=|!=|>|<|=)(.*)$/is;
/** "2,500" is 2500 to some users and 2.5 to others. */
const AMBIGUOUS_NUMBER_PATTERN = /^[+-]?[1-9]\d{0,2},\d{3}$/;
/** Absorbs the rounding of `raw * scale`, so that 3 * 0.1 equals 0.3. */
const RELATIVE_TOLERANCE = 1e-9;

/** For each operator: its label, and the signs of `value - threshold` that satisfy it. */
const OPERATORS = {
  '>': { label: 'above', signs: [1] },
  '<': { label: 'below', signs: [-1] },
  '>=': { label: 'at least', signs: [0, 1] },
  '<=': { label: 'at most', signs: [-1, 0] },
  '=': { label: 'exactly', signs: [0] },
  '!=': { label: 'not', signs: [-1, 1] }
};

/** What a trigger needs to know of a PID. */
interface TriggerPid {
  variable: string;
  name: string;
  unit: string;
  enabled: boolean;
}

export interface TriggerTerm {
  pid: TriggerPid;
  operator: keyof typeof OPERATORS;
  threshold: number;
}

export type TriggerParseResult =
  | { isValid: true; terms: TriggerTerm[] }
  | { isValid: false; errorMessage: string };

function splitTerms(equation: string): string[] {
  return equation.trim() === ''
    ? []
    : equation.split('|').map(term => term.trim());
}

/** Returns the term, or the message that says what is wrong with it. */
function parseTerm(
  text: string,
  pids: readonly TriggerPid[]
): TriggerTerm | string {
  if (text === '') {
    return 'A condition is missing next to “|”.';
  }

  const match = TERM_PATTERN.exec(text);

  if (!match) {
    return `“${text}” is not a condition. Write a variable, one of > < >= <= = !=, and a number.`;
  }

  const variable = match[1].toLowerCase();
  const numberText = match[3].trim();
  const pid = pids.find(candidate => candidate.variable === variable);
  const threshold = parseDecimal(numberText);

  if (!pid) {
    return `“${text}”: no PID uses the variable ${variable}.`;
  }

  if (!pid.enabled) {
    return `“${text}”: ${pid.name} is turned off.`;
  }

  if (threshold === null) {
    return `“${text}” does not end in a number.`;
  }

  if (AMBIGUOUS_NUMBER_PATTERN.test(numberText)) {
    return `“${text}”: write ${numberText.replace(',', '')} or ${numberText.replace(',', '.')}.`;
  }

  return { pid, operator: match[2] as TriggerTerm['operator'], threshold };
}

export function parseTrigger(
  equation: string,
  pids: readonly TriggerPid[]
): TriggerParseResult {
  if (equation.length > MAX_EQUATION_LENGTH) {
    return {
      isValid: false,
      errorMessage: `A trigger can have at most ${MAX_EQUATION_LENGTH} characters.`
    };
  }

  const terms: TriggerTerm[] = [];

  for (const text of splitTerms(equation)) {
    const term = parseTerm(text, pids);

    if (typeof term === 'string') {
      return { isValid: false, errorMessage: term };
    }

    terms.push(term);
  }

  return { isValid: true, terms };
}

/** Lists the variables that `equation` names, whether or not it is valid. */
export function getTriggerVariables(equation: string): string[] {
  return splitTerms(equation).flatMap(
    text => TERM_PATTERN.exec(text)?.[1].toLowerCase() ?? []
  );
}

/** Reads the terms back in words, since other loggers use "|" for OR. */
export function describeTrigger(terms: readonly TriggerTerm[]): string {
  if (terms.length === 0) {
    return 'Starts as soon as you tap Log';
  }

  const conditions = terms.map(
    ({ pid, operator, threshold }) =>
      `${pid.name} is ${OPERATORS[operator].label} ${appendUnit(String(threshold), pid.unit)}`
  );

  return `Starts when ${conditions.join(' and ')}`;
}

/** An unread value gives the sign NaN, which satisfies no operator. */
function isTermMet(
  { operator, threshold }: TriggerTerm,
  value: number
): boolean {
  const difference = value - threshold;
  const isEqual =
    Math.abs(difference) <= Math.abs(threshold) * RELATIVE_TOLERANCE;

  return OPERATORS[operator].signs.includes(
    isEqual ? 0 : Math.sign(difference)
  );
}

/** Compiles `equation` for rows whose values follow `pids`. An invalid one is never met. */
export function compileTrigger(
  equation: string,
  pids: readonly TriggerPid[]
): (values: Float64Array) => boolean {
  const result = parseTrigger(equation, pids);

  if (!result.isValid) {
    return () => false;
  }

  const valueIndexes = result.terms.map(term => pids.indexOf(term.pid));

  return values =>
    result.terms.every((term, termIndex) =>
      isTermMet(term, values[valueIndexes[termIndex]])
    );
}
