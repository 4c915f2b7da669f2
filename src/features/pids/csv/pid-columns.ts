export const PID_FILE_FORMATS = ['boostscope', 'community'] as const;
export type PidFileFormat = (typeof PID_FILE_FORMATS)[number];

/** The columns of each format, in the order in which files have them. */
// prettier-ignore
export const PID_COLUMNS = {
  boostscope: {
    required: ['name', 'variable', 'mode', 'controller', 'identifier', 'bytes', 'signed', 'scale', 'offset', 'unit', 'min', 'max', 'tab'],
    optional: ['enabled', 'byteOrder', 'valueType', 'decimalPlaces', 'warnMin', 'warnMax', 'expression', 'isUnitFixed', 'isPriority']
  },
  community: {
    required: ['Name', 'Unit', 'Equation', 'Address', 'Length', 'Signed', 'ProgMin', 'ProgMax'],
    optional: ['Format', 'WarnMin', 'WarnMax', 'Enabled', 'Tabs', 'Assign To']
  }
} as const;

export type PidColumn<Format extends PidFileFormat = PidFileFormat> =
  (typeof PID_COLUMNS)[Format]['required' | 'optional'][number];

export function getColumns(format: PidFileFormat): PidColumn[] {
  const { required, optional } = PID_COLUMNS[format];

  return [...required, ...optional];
}

/** Header cells match without regard to case, spaces or punctuation. */
export function getColumnKey(headerCell: string): string {
  return headerCell.toLowerCase().replace(/[^a-z0-9]/g, '');
}
