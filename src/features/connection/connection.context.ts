import { createRequiredContext } from '../../lib/required-context';
import type { Connection } from './connection.types';

export const [ConnectionProvider, useConnection] =
  createRequiredContext<Connection>('Connection');
