import {STRAP_SCENARIOS, type StrapScenarioName} from './strap/strapScenarios';

const MAX_HISTORY_DAY_COUNT = 7300;

export const STRAP_SCENARIO_NAMES = Object.keys(
  STRAP_SCENARIOS,
) as StrapScenarioName[];

export type PreviewOptions = ReturnType<typeof parsePreviewOptions>;

// The first of `allowedValues` is the default.
function parseChoice<Value extends string>(
  params: URLSearchParams,
  name: string,
  allowedValues: readonly Value[],
): Value {
  const text = params.get(name) ?? allowedValues[0];
  const value = allowedValues.find(allowedValue => allowedValue === text);
  if (value === undefined) {
    throw new RangeError(
      `${name} must be one of ${allowedValues.join(', ')}, got "${text}"`,
    );
  }
  return value;
}

function parseHistoryDayCount(text: string): number {
  const dayCount = Number(text);
  if (
    !Number.isInteger(dayCount) ||
    dayCount < 0 ||
    dayCount > MAX_HISTORY_DAY_COUNT
  ) {
    throw new RangeError(
      `historyDayCount must be an integer in [0, ${MAX_HISTORY_DAY_COUNT}], got "${text}"`,
    );
  }
  return dayCount;
}

export function parsePreviewOptions(queryString: string) {
  const params = new URLSearchParams(queryString);
  return {
    strapScenario: parseChoice(params, 'strapScenario', STRAP_SCENARIO_NAMES),
    isBluetoothOn:
      parseChoice(params, 'bluetoothState', ['on', 'off']) === 'on',
    isPermissionGranted:
      parseChoice(params, 'bluetoothPermission', ['granted', 'denied']) ===
      'granted',
    historyDayCount: parseHistoryDayCount(params.get('historyDayCount') ?? '0'),
  };
}
