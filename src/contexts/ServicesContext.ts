import type {Services} from '../services/Services';
import {createRequiredContext} from './createRequiredContext';

export const [ServicesProvider, useServices] = createRequiredContext<Services>(
  'ServicesProvider',
  'useServices',
);
