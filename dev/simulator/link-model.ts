import type { Controller } from '../../src/protocol/controller';

/** The timing assumptions of the simulated link. None was measured on a car. */
export interface LinkModel {
  /** A packet crosses the radio at the next multiple of this interval. */
  connectionIntervalMs: number;
  mtu: number;
  canBitsPerSecond: number;
  /** From the end of a request to the start of its reply. */
  controllerLatencyMs: number;
  /** The shortest whole exchange of 8 identifiers, CAN transfer included. */
  eightIdentifierExchangeMs: number;
  /** The frame spacing that each controller asks for, unless overridden. */
  controllerStMinMs: Readonly<Record<Controller, number>>;
}

export const DEFAULT_LINK_MODEL: LinkModel = {
  connectionIntervalMs: 15,
  mtu: 185,
  canBitsPerSecond: 500_000,
  controllerLatencyMs: 8,
  eightIdentifierExchangeMs: 14,
  controllerStMinMs: { engine: 2, transmission: 5 }
};
