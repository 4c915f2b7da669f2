import { z } from 'zod';
import { parseDecimal } from '../../lib/decimal';
import { formatHexNumber } from '../../protocol/bytes';
import {
  decodeStMinMicroseconds,
  MAX_ADAPTER_STMIN_MICROSECONDS
} from '../../protocol/stmin';
import type { Pid } from '../pids/pid.types';
import {
  INTERVAL_MS_RANGE,
  PRE_ROLL_ROWS_RANGE,
  STOP_DELAY_MS_RANGE,
  STOP_MODES,
  type Preferences
} from '../preferences/preferences.schema';
import { parseTrigger } from '../trigger/trigger';

const HEX_BYTE_PATTERN = /^(0x)?[0-9a-f]{1,2}$/i;

export type LoggingConfig = Pick<
  Preferences,
  | 'equation'
  | 'stopMode'
  | 'stopDelayMs'
  | 'intervalMs'
  | 'preRollRows'
  | 'stMinByte'
>;

/** The form holds each number as text; `stopDelayMs` is typed in seconds. */
export type LoggingFormValues = Record<
  Exclude<keyof LoggingConfig, 'stopMode'>,
  string
> &
  Pick<LoggingConfig, 'stopMode'>;

export function createLoggingFormValues(
  config: LoggingConfig
): LoggingFormValues {
  return {
    equation: config.equation,
    stopMode: config.stopMode,
    stopDelayMs: String(config.stopDelayMs / 1000),
    intervalMs: String(config.intervalMs),
    preRollRows: String(config.preRollRows),
    stMinByte: formatHexNumber(config.stMinByte, 1)
  };
}

function parseHexByte(text: string): number | null {
  return HEX_BYTE_PATTERN.test(text.trim()) ? parseInt(text, 16) : null;
}

function parseSecondsAsMs(text: string): number | null {
  const seconds = parseDecimal(text);

  return seconds === null ? null : Math.round(seconds * 1000);
}

function createIntegerField(
  parseText: (text: string) => number | null,
  { min, max }: { min: number; max: number },
  message: string = `Enter a whole number from ${min} to ${max}.`
): z.ZodType<number, string> {
  return z
    .string()
    .transform(parseText)
    .pipe(z.int(message).min(min, message).max(max, message));
}

const STMIN_MESSAGE =
  'STmin must be 00 to 7F (0 to 127 ms) or F1 to F9 (100 to 900 µs).';

export function createLoggingFormSchema(
  pids: readonly Pid[]
): z.ZodType<LoggingConfig, LoggingFormValues> {
  return z.object({
    equation: z
      .string()
      .trim()
      .superRefine((equation, context) => {
        const trigger = parseTrigger(equation, pids);

        if (!trigger.isValid) {
          context.addIssue(trigger.errorMessage);
        }
      }),
    stopMode: z.enum(STOP_MODES),
    stopDelayMs: createIntegerField(
      parseSecondsAsMs,
      STOP_DELAY_MS_RANGE,
      `Enter 0 to ${STOP_DELAY_MS_RANGE.max / 1000} seconds.`
    ),
    intervalMs: createIntegerField(parseDecimal, INTERVAL_MS_RANGE),
    preRollRows: createIntegerField(parseDecimal, PRE_ROLL_ROWS_RANGE),
    stMinByte: z
      .string()
      .transform(parseHexByte)
      .pipe(
        z
          .number(STMIN_MESSAGE)
          .refine(
            stMinByte => decodeStMinMicroseconds(stMinByte) !== null,
            STMIN_MESSAGE
          )
      )
  });
}

/** Says what the adapter will do with a typed STmin. Undefined when it is invalid. */
export function describeStMin(text: string): string | undefined {
  const microseconds = decodeStMinMicroseconds(parseHexByte(text) ?? NaN);

  if (microseconds === null) {
    return undefined;
  }

  if (microseconds === 0) {
    return 'The controller chooses the gap between CAN frames.';
  }

  const gap =
    microseconds < 1000 ? `${microseconds} µs` : `${microseconds / 1000} ms`;

  return microseconds > MAX_ADAPTER_STMIN_MICROSECONDS
    ? `${gap} is beyond the adapter’s limit, so it is sent as ${MAX_ADAPTER_STMIN_MICROSECONDS / 1000} ms.`
    : `${gap} between the CAN frames of a long request.`;
}
