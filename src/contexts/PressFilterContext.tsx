import {type PropsWithChildren, useState} from 'react';
import {PressFilter} from '../utils/PressFilter';
import {createRequiredContext} from './createRequiredContext';

const [Provider, usePressFilter] = createRequiredContext<PressFilter>(
  'PressFilterProvider',
  'usePressFilter',
);

export {usePressFilter};

export function PressFilterProvider({children}: PropsWithChildren) {
  const [pressFilter] = useState(() => new PressFilter());
  return <Provider value={pressFilter}>{children}</Provider>;
}
