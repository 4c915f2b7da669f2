import { MAX_READ_IDENTIFIER_COUNT } from '../../protocol/uds';

export const MAX_PID_COUNT = 500;
export const MAX_ENABLED_MODE_3E_COUNT = 100;
export const MAX_NAME_LENGTH = 32;
export const MAX_VARIABLE_LENGTH = 3;
export const MAX_DECIMAL_PLACES = 6;
export const MAX_EXPRESSION_LENGTH = 500;
export const MAX_BRACKET_DEPTH = 32;
export const MAX_FILE_MEGABYTES = 1;

/** The priority PIDs of a controller must fit in one request. */
export const MAX_PRIORITY_COUNT = MAX_READ_IDENTIFIER_COUNT;
