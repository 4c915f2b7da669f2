import { createCsvNumberParser } from '../../../lib/csv';
import type { Controller } from '../../../protocol/controller';
import { pidSchema } from '../pid.schema';
import { parseTabField } from '../tab-field';
import { convertBoostscopeRow } from './boostscope-row';
import { convertCommunityRow } from './community-row';
import type { ImportRow } from './import.types';
import type { PidFile } from './pid-file';
import { createRowReaderFactory, RowError } from './row-reader';

/** Validates each row alone. `controller` applies to the community format. */
export function convertRows(
  file: PidFile,
  controller: Controller
): ImportRow[] {
  const numberParser = createCsvNumberParser(file.delimiter);
  const createRowReader = createRowReaderFactory(file, numberParser);
  const isCommunity = file.format === 'community';

  const rows = file.rows.map(csvRow => {
    const reader = createRowReader(csvRow);
    const row: ImportRow = {
      lineNumber: csvRow.lineNumber,
      name: reader.getText(isCommunity ? 'Name' : 'name'),
      alias: reader
        .getText(isCommunity ? 'Assign To' : 'variable')
        .toLowerCase(),
      definition: null,
      skipReason: null,
      variable: null,
      adjustments: []
    };

    try {
      reader.checkCellCount();

      const { fields, adjustments } = isCommunity
        ? convertCommunityRow(reader, controller)
        : convertBoostscopeRow(reader);
      const { data: definition, error } = pidSchema.safeParse(fields);

      if (error) {
        return { ...row, skipReason: error.issues[0].message };
      }

      if (parseTabField(definition.tabField).hasUnknownStyle) {
        adjustments.push(
          `“${definition.tabField}” has an unknown gauge style, so the default style is used.`
        );
      }

      return { ...row, definition, adjustments };
    } catch (error) {
      if (error instanceof RowError) {
        return { ...row, skipReason: error.message };
      }

      throw error;
    }
  });

  numberParser.checkDecimalMark();

  return rows;
}
