import type { PidDefinition } from './pid.types';

export type PidDecoder = (view: DataView, byteOffset: number) => number;

/**
 * Returns a function that reads the value of `pid` at `byteOffset`. A result
 * that is not finite is NaN. A PID with an expression yields its raw value,
 * which `createPidCalculator` then converts.
 */
export function createPidDecoder(pid: PidDefinition): PidDecoder {
  const readRawValue = createRawValueReader(pid);
  const { scale, offset } =
    pid.expression === null ? pid : { scale: 1, offset: 0 };

  return (view, byteOffset) => {
    const value = readRawValue(view, byteOffset) * scale + offset;

    return Number.isFinite(value) ? value : NaN;
  };
}

function createRawValueReader(pid: PidDefinition): PidDecoder {
  const isLittleEndian = pid.byteOrder === 'little';

  if (pid.valueType === 'float32') {
    return (view, byteOffset) => view.getFloat32(byteOffset, isLittleEndian);
  }

  switch (pid.byteLength) {
    case 1:
      return pid.signed
        ? (view, byteOffset) => view.getInt8(byteOffset)
        : (view, byteOffset) => view.getUint8(byteOffset);
    case 2:
      return pid.signed
        ? (view, byteOffset) => view.getInt16(byteOffset, isLittleEndian)
        : (view, byteOffset) => view.getUint16(byteOffset, isLittleEndian);
    case 3:
      return createThreeByteReader(pid.signed, isLittleEndian);
    default:
      return pid.signed
        ? (view, byteOffset) => view.getInt32(byteOffset, isLittleEndian)
        : (view, byteOffset) => view.getUint32(byteOffset, isLittleEndian);
  }
}

function createThreeByteReader(
  isSigned: boolean,
  isLittleEndian: boolean
): PidDecoder {
  const highByteOffset = isLittleEndian ? 2 : 0;
  const lowWordOffset = isLittleEndian ? 0 : 1;

  return (view, byteOffset) => {
    const highByte = isSigned
      ? view.getInt8(byteOffset + highByteOffset)
      : view.getUint8(byteOffset + highByteOffset);

    return (
      highByte * 0x10000 +
      view.getUint16(byteOffset + lowWordOffset, isLittleEndian)
    );
  };
}
