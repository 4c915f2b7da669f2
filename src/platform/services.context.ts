import { createRequiredContext } from '../lib/required-context';
import type { Services } from './services';

export const [ServicesProvider, useServices] =
  createRequiredContext<Services>('Services');
