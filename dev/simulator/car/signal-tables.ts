import type { SignalTable } from './signal';

const KPA_PER_PRESSURE_COUNT = 1 / 120.60176665;
const DEGREES_PER_ANGLE_COUNT = 0.375;

/** Simos18 mode 22 identifiers. Big-endian. */
export const ENGINE_IDENTIFIERS: SignalTable = {
  0x1001: ['intakeCelsius', 'u8', 0.75, -48],
  0x1004: ['ambientCelsius', 's16', 1 / 128],
  0x101e: [20, 'u8', 100 / 256], // Fan duty, %
  0x1040: ['turboKiloRpm', 'u16', 1 / 163.84],
  0x1041: [95, 's16', 3 / 512, 144], // Compressor outlet, °C
  0x1070: ['pedalPercent', 'u16', 100 / 1024],
  0x10c0: ['lambda', 'u16', 1 / 1024],
  0x11cd: ['coolantCelsius', 'u8', 1, -40],
  0x13a0: ['injectionMs', 'u16', 0.004],
  0x13ac: [0, 'u16'], // Port injection time
  0x13ca: ['ambientKpa', 'u16', KPA_PER_PRESSURE_COUNT],
  0x14a6: ['batteryVolts', 'u8', 26 / 256],
  0x14ec: [62, 'u16', 100 / 1024], // Processor load, %
  0x167c: [0, 'u8'], // Valve lift
  0x2004: ['ignitionDegrees', 's16', 0.01],
  0x200a: ['knock1Degrees', 's16', 0.01],
  0x200b: ['knock2Degrees', 's16', 0.01],
  0x200c: ['knock3Degrees', 's16', 0.01],
  0x200d: ['knock4Degrees', 's16', 0.01],
  0x201a: [-8, 's16', 0.1, -24], // Exhaust camshaft, °
  0x201e: [12, 's16', -0.1, 30], // Intake camshaft, °
  0x2025: ['lowFuelBar', 'u16', 0.001],
  0x2027: ['railBar', 'u16', 0.1],
  0x2028: ['fuelPumpPercent', 'u16', 0.01],
  0x2029: ['chargeTargetKpa', 'u16', 0.1],
  0x202a: ['chargeKpa', 'u16', 0.1],
  0x202f: ['oilCelsius', 'u16', 0.1, -273.14],
  0x2032: ['airflowKgPerHour', 'u16'],
  0x2033: ['speedKph', 'u16', 0.01],
  0x203c: [0, 'u16'], // Cruise control
  0x209a: ['fuelPumpPercent', 'u16', 0.01],
  0x20ba: ['throttlePercent', 's16', 0.1],
  0x210f: ['gear', 'u16'],
  0x2904: [0, 'u16'], // Misfire count
  0x2932: ['lowFuelBar', 'u16', 0.001],
  0x293b: ['railTargetBar', 'u16', 0.1],
  0x295c: [0, 'u8'], // Intake flap
  0x39a2: ['wastegatePercent', 'u16', -0.01, 100],
  0x39a3: ['wastegatePercent', 'u16', -0.01, 100],
  0x39c0: ['manifoldKpa', 'u16', 0.1],
  0x39c1: ['manifoldTargetKpa', 'u16', 0.1],
  0x437c: ['torqueNm', 's16', 0.1],
  0x4380: ['torqueTargetNm', 's16', 0.1],
  0xf406: ['shortTrimPercent', 'u8', 100 / 128, -100],
  0xf407: ['longTrimPercent', 'u8', 100 / 128, -100],
  0xf40c: ['engineRpm', 'u16', 0.25],
  0xf444: ['lambdaTarget', 'u16', 1 / 32768],
  0xf452: ['ethanolPercent', 'u8', 100 / 255]
};

/** RAM addresses of Simos18 software S50. Little-endian. */
export const ENGINE_ADDRESSES: SignalTable = {
  0xd00097b4: ['airMassMg', 'f32', 1e6],
  0xd00097fc: ['airMassMg', 'f32', 1e6],
  0xd00098cc: ['manifoldKpa', 'f32', 0.001],
  0xd00098f4: ['manifoldTargetKpa', 'f32', 0.001],
  0xd00098fc: ['chargeKpa', 'f32', 0.001],
  0xd000c177: ['ambientCelsius', 'u8', 0.75, -48],
  0xd000c179: ['intakeCelsius', 'u8', 0.75, -48],
  0xd000c1d4: ['ethanolPercent', 'u8', 100 / 255],
  0xd000c5ae: ['oilCelsius', 'u8', 1, -40],
  0xd000c6f5: ['coolantCelsius', 'u8', 0.75, -48],
  0xd000e57e: ['ignitionDegrees', 'u8', DEGREES_PER_ANGLE_COUNT, -35.625],
  0xd000e59c: ['ignitionDegrees', 'u8', DEGREES_PER_ANGLE_COUNT, -35.625],
  0xd000ee2a: [0, 'u8', 0.1, -12.7], // Lateral acceleration, m/s²
  0xd000f00b: ['longTrimPercent', 'u8', 100 / 128, -100],
  0xd000f00c: ['shortTrimPercent', 'u8', 100 / 128, -100],
  0xd000f377: ['throttlePercent', 'u8', 0.4668],
  0xd000f39a: ['gear', 'u8'],
  0xd000f3c1: ['transmissionCelsius', 'u8', 1, -40],
  0xd0011b26: ['lowFuelBar', 'u16', 0.0026534],
  0xd0011e10: ['wastegatePercent', 'u16', 100 / 65536],
  0xd0011e76: ['turboKiloRpm', 'u16', 1 / 163.84],
  0xd0011eee: ['chargeTargetKpa', 'u16', KPA_PER_PRESSURE_COUNT],
  0xd0012028: ['pedalPercent', 'u16', 100 / 1024],
  0xd0012048: ['torqueTargetNm', 's16', 1 / 32],
  0xd00120e2: ['lambda', 'u16', 1 / 32768],
  0xd0012400: ['engineRpm', 'u16'],
  0xd0013600: ['fuelPumpPercent', 'u16', 100 / 65536],
  0xd001360c: ['lowFuelBar', 'u16', 0.0026534],
  0xd001363c: ['fuelPumpPercent', 'u16', 100 / 65536],
  0xd0013640: ['railTargetBar', 'u16', 0.0053067],
  0xd00136ac: ['railBar', 'u16', 0.0053067],
  0xd0013b16: ['injectionMs', 'u16', 0.004],
  0xd0013c76: ['ambientKpa', 'u16', KPA_PER_PRESSURE_COUNT],
  0xd00141ba: [0, 'u16', 1 / 32, -16], // Longitudinal acceleration, m/s²
  0xd00143f6: ['lambdaTarget', 'u16', 1 / 1024],
  0xd0015172: ['batteryVolts', 's16', 10 / 512],
  0xd0015344: ['torqueNm', 's16', 1 / 32],
  0xd00155b6: ['speedKph', 'u16', 0.01],
  0xd0019884: ['knock1Degrees', 'u8', DEGREES_PER_ANGLE_COUNT, -48],
  0xd0019885: ['knock2Degrees', 'u8', DEGREES_PER_ANGLE_COUNT, -48],
  0xd0019886: ['knock3Degrees', 'u8', DEGREES_PER_ANGLE_COUNT, -48],
  0xd0019887: ['knock4Degrees', 'u8', DEGREES_PER_ANGLE_COUNT, -48],
  0xd001988e: ['knockAverageDegrees', 'u8', DEGREES_PER_ANGLE_COUNT, -48]
};

/** DSG mode 22 identifiers. Little-endian. */
export const TRANSMISSION_IDENTIFIERS: SignalTable = {
  0x100c: ['torqueNm', 's16', 0.05],
  0x2104: ['transmissionCelsius', 's16'],
  0x380c: ['shaft1Rpm', 'u16'],
  0x380d: ['shaft2Rpm', 'u16'],
  0x382e: ['clutch1Nm', 's16', 0.05],
  0x3835: ['clutch1Milliamps', 'u16', 0.1],
  0x3838: ['clutch2Nm', 's16', 0.05],
  0x383e: ['clutch2Milliamps', 'u16', 0.1],
  0x38ea: ['clutch2Bar', 'u16', 0.01],
  0x38eb: ['clutch1Bar', 'u16', 0.01]
};
