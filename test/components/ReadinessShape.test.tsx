import {screen} from '@testing-library/react-native';
import {ReadinessShape} from '../../src/components/readiness/ReadinessShape';
import {createDailyReadings} from '../support/records';
import {renderApp} from '../support/renderApp';

it.each([
  ['Ready', 60, 'RNSVGCircle'],
  ['Take it easy', 50, 'RNSVGPath'],
  ['Rest', 20, 'RNSVGRect'],
])('draws "%s" (%i ms) as %s', async (_, rmssdMs, expectedType) => {
  await renderApp({
    readings: [...createDailyReadings([50, 50, 55, 60, 60]), {rmssdMs}],
  });
  const [shape] = screen.UNSAFE_getAllByType(ReadinessShape);

  expect(shape.findAll(({type}) => typeof type === 'string').at(-1).type).toBe(
    expectedType,
  );
});
