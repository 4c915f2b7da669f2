import { deriveVariable } from './derive-variable';
import {
  convertToFields,
  DEFAULT_PID_FIELDS,
  type PidFields
} from './pid-fields';
import { MAX_NAME_LENGTH } from './pid-limits';
import { replaceDefinition } from './pid-list-edits';
import { findPidListError, type PidListError } from './pid-list-rules';
import type { Pid, PidDefinition } from './pid.types';

const COPY_SUFFIX = ' copy';

/** The fields that the editor opens with. */
export function getInitialFields(
  pids: readonly Pid[],
  sourcePid: Pid | undefined,
  isCopy: boolean
): PidFields {
  if (!sourcePid) {
    return DEFAULT_PID_FIELDS;
  }

  const fields = convertToFields(sourcePid);
  const usedVariables = new Set(pids.map(pid => pid.variable));

  return isCopy
    ? {
        ...fields,
        name:
          fields.name.slice(0, MAX_NAME_LENGTH - COPY_SUFFIX.length) +
          COPY_SUFFIX,
        variable: deriveVariable(fields.name, usedVariables),
        isPriority: false
      }
    : fields;
}

/** Checks the list as it would be after saving `definition` over `editedPid`. */
export function findSaveError(
  pids: readonly Pid[],
  editedPid: Pid | undefined,
  definition: PidDefinition
): PidListError | null {
  const otherPids = editedPid
    ? replaceDefinition(pids, editedPid.id, definition).filter(
        pid => pid.id !== editedPid.id
      )
    : pids;

  return findPidListError([...otherPids, definition]);
}
