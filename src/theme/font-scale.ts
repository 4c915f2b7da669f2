/** The largest system text scale that the layouts are designed for. */
export const MAX_FONT_SCALE = 1.6;

/** The largest scale for text in a bar or a narrow column. */
export const MAX_COMPACT_FONT_SCALE = 1.2;
