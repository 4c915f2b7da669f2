import type { Channel } from '../../lib/channel';
import type { GaugeStyle } from '../../lib/gauge-style';

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Size {
  x: number;
  y: number;
}

/** Shown in place of a gauge's value. */
export interface GaugeFault {
  title: string;
  detail: string;
}

export interface Gauge {
  /** In display units, as are the gauge's readings. */
  channel: Channel;
  style: GaugeStyle;
  /** The gauge's index in `PackedReadings`. */
  readingIndex: number;
  fault: GaugeFault | null;
  /** Relative to the grid. */
  frame: Rect;
}
