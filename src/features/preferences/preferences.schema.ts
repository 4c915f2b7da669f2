import { z } from 'zod';
import { GAUGE_STYLES } from '../../lib/gauge-style';
import { UNIT_SYSTEMS } from '../../lib/units';
import { decodeStMinMicroseconds } from '../../protocol/stmin';

export const STOP_MODES = ['onTriggerFalse', 'manual'] as const;
const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export const INTERVAL_MS_RANGE = { min: 20, max: 1000 };
export const PRE_ROLL_ROWS_RANGE = { min: 0, max: 50 };
export const STOP_DELAY_MS_RANGE = { min: 0, max: 10_000 };

function createIntegerSchema(range: { min: number; max: number }): z.ZodInt {
  return z.int().min(range.min).max(range.max);
}

/** Every field falls back to its default when it is missing or invalid. */
export const preferencesSchema = z.object({
  units: z.enum(UNIT_SYSTEMS).catch('metric'),
  keepAwake: z.boolean().catch(true),
  autoConnect: z.boolean().catch(true),
  defaultStyle: z.enum(GAUGE_STYLES).catch('BAR_H'),
  theme: z.enum(THEME_PREFERENCES).catch('system'),

  equation: z.string().catch(''),
  stopMode: z.enum(STOP_MODES).catch('onTriggerFalse'),
  stopDelayMs: createIntegerSchema(STOP_DELAY_MS_RANGE).catch(0),
  intervalMs: createIntegerSchema(INTERVAL_MS_RANGE).catch(40),
  preRollRows: createIntegerSchema(PRE_ROLL_ROWS_RANGE).catch(25),
  stMinByte: z
    .number()
    .refine(stMinByte => decodeStMinMicroseconds(stMinByte) !== null)
    .catch(0xf4),

  lastAdapter: z
    .object({
      deviceId: z.string(),
      name: z.string(),
      /** Null when the firmware does not report its version. */
      firmwareVersion: z.string().nullable(),
      lastConnectedAt: z.string()
    })
    .nullable()
    .catch(null),

  /** Names of the channels that the user last chose to graph. */
  graphChannelNames: z.array(z.string()).catch([])
});

export type Preferences = z.infer<typeof preferencesSchema>;
