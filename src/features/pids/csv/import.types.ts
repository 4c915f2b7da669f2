import type { PidFields } from '../pid-fields';
import type { PidDefinition } from '../pid.types';

/** One row in the editor's terms, with what had to change to get there. */
export interface ConvertedRow {
  fields: PidFields;
  adjustments: string[];
}

/** The state of one row, which each step of the import updates. */
export interface ImportRow {
  lineNumber: number;
  name: string;
  /** What the file's expressions call this row, in lower case. May be blank. */
  alias: string;
  /** Null when the row is not a valid PID. */
  definition: PidDefinition | null;
  /** Null while the row is going to be added. */
  skipReason: string | null;
  /**
   * The variable that holds this row's value after the import: its own, or that
   * of an equal PID that is already in the list.
   */
  variable: string | null;
  adjustments: string[];
}

export interface SkippedRow {
  lineNumber: number;
  name: string;
  reason: string;
}

export interface Adjustment {
  lineNumber: number;
  name: string;
  description: string;
}

export interface ImportPlan {
  definitions: PidDefinition[];
  skippedRows: SkippedRow[];
  adjustments: Adjustment[];
  /** The header cells of the columns that are not imported. */
  ignoredColumns: string[];
}
