import {useState} from 'react';
import {useObservableState} from '../src/hooks/useObservableState';
import {type PreviewOptions, STRAP_SCENARIO_NAMES} from './previewOptions';
import type {FakeStrapSource} from './strap/FakeStrapSource';
import {parseRrFile} from './strap/parseRrFile';
import {createReplayScenario, STRAP_SCENARIOS} from './strap/strapScenarios';

const HISTORY_DAY_COUNTS = [0, 4, 30, 365, 3650];

function reloadWithParameter(name: string, value: string): void {
  const params = new URLSearchParams(window.location.search);
  params.set(name, value);
  window.location.search = params.toString();
}

type CheckboxProps = {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
};

function Checkbox({label, isChecked, onChange}: CheckboxProps) {
  return (
    <label>
      <input
        type="checkbox"
        checked={isChecked}
        onChange={event => onChange(event.target.checked)}
      />
      {label}
    </label>
  );
}

type Props = {strapSource: FakeStrapSource; options: PreviewOptions};

export function DevPanel({strapSource, options}: Props) {
  const radio = useObservableState(strapSource);
  const [replayMessage, setReplayMessage] = useState(
    'One value in ms per line.',
  );

  async function replayFile(file: File) {
    try {
      const rrIntervalsMs = parseRrFile(await file.text());
      strapSource.setScenario(createReplayScenario(rrIntervalsMs));
      setReplayMessage(`Replaying ${rrIntervalsMs.length} intervals.`);
    } catch (error) {
      setReplayMessage(String(error));
    }
  }

  return (
    <aside aria-label="Dev panel">
      <strong>Dev panel</strong>
      <label>
        Strap scenario
        <select
          defaultValue={options.strapScenario}
          onChange={event =>
            strapSource.setScenario(
              STRAP_SCENARIOS[STRAP_SCENARIO_NAMES[event.target.selectedIndex]],
            )
          }>
          {STRAP_SCENARIO_NAMES.map(name => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
      <Checkbox
        label="Bluetooth on"
        isChecked={radio.adapterState === 'poweredOn'}
        onChange={isOn =>
          strapSource.updateRadio({
            adapterState: isOn ? 'poweredOn' : 'poweredOff',
          })
        }
      />
      <Checkbox
        label="Permission granted (reloads)"
        isChecked={radio.isPermissionGranted}
        onChange={isGranted =>
          reloadWithParameter(
            'bluetoothPermission',
            isGranted ? 'granted' : 'denied',
          )
        }
      />
      <button
        type="button"
        onClick={() => strapSource.updateRadio({isInRange: !radio.isInRange})}>
        {radio.isInRange ? 'Disconnect strap' : 'Bring strap into range'}
      </button>
      <label>
        Replay RR file
        <input
          type="file"
          onChange={({target: {files}}) => files?.[0] && replayFile(files[0])}
        />
      </label>
      <small role="status">{replayMessage}</small>
      <label>
        Sample history in days (reloads)
        <select
          defaultValue={options.historyDayCount}
          onChange={event =>
            reloadWithParameter('historyDayCount', event.target.value)
          }>
          {HISTORY_DAY_COUNTS.map(dayCount => (
            <option key={dayCount}>{dayCount}</option>
          ))}
        </select>
      </label>
      <small>Added only when the app has no records.</small>
    </aside>
  );
}
