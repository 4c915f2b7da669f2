export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** `converted = value * scale + offset`, labelled with `unit`. */
export interface UnitConversion {
  unit: string;
  scale: number;
  offset: number;
}

interface UnitDefinition {
  symbol: string;
  /** Lower-case spellings found in PID lists and logs, without spaces or dots. */
  spellings: readonly string[];
  quantity: 'temperature' | 'pressure' | 'speed' | 'torque';
  system: UnitSystem;
  /** Converts to the quantity's base unit: °C, kPa, km/h or Nm. */
  scale: number;
  offset?: number;
  /** Symbol of the unit that is shown in the other system. */
  counterpart: string;
}

// prettier-ignore
const UNITS: readonly UnitDefinition[] = [
  { symbol: '°C', spellings: ['°c', 'ºc', 'c', 'degc', '℃'], quantity: 'temperature', system: 'metric', scale: 1, counterpart: '°F' },
  { symbol: '°F', spellings: ['°f', 'ºf', 'f', 'degf', '℉'], quantity: 'temperature', system: 'imperial', scale: 5 / 9, offset: -160 / 9, counterpart: '°C' },
  { symbol: 'Pa', spellings: ['pa'], quantity: 'pressure', system: 'metric', scale: 0.001, counterpart: 'psi' },
  { symbol: 'hPa', spellings: ['hpa'], quantity: 'pressure', system: 'metric', scale: 0.1, counterpart: 'psi' },
  { symbol: 'mbar', spellings: ['mbar'], quantity: 'pressure', system: 'metric', scale: 0.1, counterpart: 'psi' },
  { symbol: 'kPa', spellings: ['kpa'], quantity: 'pressure', system: 'metric', scale: 1, counterpart: 'psi' },
  { symbol: 'bar', spellings: ['bar'], quantity: 'pressure', system: 'metric', scale: 100, counterpart: 'psi' },
  { symbol: 'MPa', spellings: ['mpa'], quantity: 'pressure', system: 'metric', scale: 1000, counterpart: 'psi' },
  { symbol: 'psi', spellings: ['psi', 'psig', 'psia'], quantity: 'pressure', system: 'imperial', scale: 6.894757293168, counterpart: 'bar' },
  { symbol: 'km/h', spellings: ['km/h', 'km/hr', 'kmh', 'kph', 'kmph'], quantity: 'speed', system: 'metric', scale: 1, counterpart: 'mph' },
  { symbol: 'mph', spellings: ['mph', 'mi/h'], quantity: 'speed', system: 'imperial', scale: 1.609344, counterpart: 'km/h' },
  { symbol: 'Nm', spellings: ['nm', 'n·m', 'n-m'], quantity: 'torque', system: 'metric', scale: 1, counterpart: 'lb-ft' },
  { symbol: 'lb-ft', spellings: ['lb-ft', 'lbft', 'lb·ft', 'lbf-ft', 'ft-lb', 'ftlb', 'ft-lbs', 'ftlbs'], quantity: 'torque', system: 'imperial', scale: 1.355817948331, counterpart: 'Nm' }
];

function findUnit(unit: string): UnitDefinition | undefined {
  const spelling = unit.toLowerCase().replace(/[\s.]/g, '');

  return UNITS.find(definition => definition.spellings.includes(spelling));
}

function createIdentityConversion(unit: string): UnitConversion {
  return { unit, scale: 1, offset: 0 };
}

/** Returns null when the two units do not measure the same known quantity. */
export function findConversion(
  sourceUnit: string,
  targetUnit: string
): UnitConversion | null {
  const source = findUnit(sourceUnit);
  const target = findUnit(targetUnit);

  if (!source || !target) {
    return sourceUnit.toLowerCase() === targetUnit.toLowerCase()
      ? createIdentityConversion(targetUnit)
      : null;
  }

  if (source.quantity !== target.quantity) {
    return null;
  }

  return {
    unit: targetUnit,
    scale: source.scale / target.scale,
    offset: ((source.offset ?? 0) - (target.offset ?? 0)) / target.scale
  };
}

/** Returns the conversion that the units setting applies to what is shown. */
export function getDisplayConversion(
  { unit, isUnitFixed }: { unit: string; isUnitFixed: boolean },
  system: UnitSystem
): UnitConversion {
  const source = findUnit(unit);

  if (!source || isUnitFixed || source.system === system) {
    return createIdentityConversion(source?.symbol ?? unit);
  }

  return (
    findConversion(unit, source.counterpart) ?? createIdentityConversion(unit)
  );
}

export function convertValue(
  value: number,
  conversion: UnitConversion
): number {
  'worklet';

  return value * conversion.scale + conversion.offset;
}

/** Adjusts `decimalPlaces` so that a converted value keeps its resolution. */
export function convertDecimalPlaces(
  decimalPlaces: number,
  conversion: UnitConversion
): number {
  return Math.max(0, decimalPlaces - Math.round(Math.log10(conversion.scale)));
}
