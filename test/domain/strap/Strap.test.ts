import {isSameStrap} from '../../../src/domain/strap/Strap';

it.each([
  ['Polar H10 7A3F2C1D', true],
  ['Polar H10', false],
  ['TICKR', false],
  [null, false],
])(
  'treats two identifiers with the name %j as the same strap: %s',
  (name, expected) => {
    expect(isSameStrap({id: 'first', name}, {id: 'second', name})).toBe(
      expected,
    );
  },
);
