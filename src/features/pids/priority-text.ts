import { MAX_PRIORITY_COUNT } from './pid-limits';

export const PRIORITY_EXPLANATION = `Priority PIDs are read between all other mode 22 requests, so they refresh up to about three times as often and the rest about half as often. Up to ${MAX_PRIORITY_COUNT.engine} on the engine and ${MAX_PRIORITY_COUNT.transmission} on the transmission.`;
