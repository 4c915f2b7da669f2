export const GAUGE_STYLES = ['ROUND', 'BAR_H', 'BAR_V', 'NUMBER'] as const;
export type GaugeStyle = (typeof GAUGE_STYLES)[number];

export const GAUGE_STYLE_LABELS: Record<GaugeStyle, string> = {
  ROUND: 'Round',
  BAR_H: 'Horizontal bar',
  BAR_V: 'Vertical bar',
  NUMBER: 'Number'
};
