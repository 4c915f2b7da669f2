import { type Bytes, encodeLittleEndian } from '../bytes';
import type { DriveVariable } from './drive.types';

export const INTEGER_TYPES = {
  u8: { byteCount: 1, min: 0, max: 0xff },
  u16: { byteCount: 2, min: 0, max: 0xffff },
  s16: { byteCount: 2, min: -0x8000, max: 0x7fff }
};

/** How a controller stores a quantity: value = raw * scale + offset. */
export type Signal = readonly [
  /** A variable of the drive, or a constant value. */
  source: DriveVariable | number,
  type: keyof typeof INTEGER_TYPES | 'f32',
  scale?: number,
  offset?: number
];

export type SignalTable = Readonly<Partial<Record<number, Signal>>>;

export interface Reading {
  bytes: Bytes;
  /** What `bytes` stand for, after rounding. Null for text and scripted bytes. */
  value: number | null;
}

const floatView = new DataView(new ArrayBuffer(4));

export function encodeSignal(
  [, type, scale = 1, offset = 0]: Signal,
  value: number,
  byteOrder: 'big' | 'little'
): Reading {
  let raw = (value - offset) / scale;
  let bytes: number[];

  if (type === 'f32') {
    raw = Math.fround(raw);
    floatView.setFloat32(0, raw);
    bytes = encodeLittleEndian(floatView.getInt32(0), 4);
  } else {
    const { byteCount, min, max } = INTEGER_TYPES[type];
    raw = Math.min(Math.max(Math.round(raw), min), max);
    bytes = encodeLittleEndian(raw, byteCount);
  }

  return {
    bytes: byteOrder === 'big' ? bytes.reverse() : bytes,
    value: raw * scale + offset
  };
}
