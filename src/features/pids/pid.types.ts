import type { Channel } from '../../lib/channel';
import type { Controller } from '../../protocol/controller';

export const PID_MODES = ['22', '3E', 'calculated'] as const;
export type PidMode = (typeof PID_MODES)[number];

export const BYTE_ORDERS = ['big', 'little'] as const;
export type ByteOrder = (typeof BYTE_ORDERS)[number];

export const VALUE_TYPES = ['integer', 'float32'] as const;
export type ValueType = (typeof VALUE_TYPES)[number];

/** A PID before it is stored. */
export interface PidDefinition extends Channel {
  /** 1 to 3 lower-case letters, unique in the list. */
  variable: string;
  mode: PidMode;
  controller: Controller;
  /** Upper-case hex without a prefix. Empty for a calculated PID. */
  identifierHex: string;
  byteLength: number;
  signed: boolean;
  byteOrder: ByteOrder;
  valueType: ValueType;
  scale: number;
  offset: number;
  /**
   * The formula of a calculated PID. On a PID that is read, it replaces `scale`
   * and `offset`, and `x` is the raw value.
   */
  expression: string | null;
  tabField: string;
  enabled: boolean;
  isPriority: boolean;
}

export interface Pid extends PidDefinition {
  id: string;
  sortIndex: number;
}
