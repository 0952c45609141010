import '@fontsource/roboto/400.css';
import '@fontsource/roboto/700.css';
import './preview.css';
import {createRoot} from 'react-dom/client';
import {App} from '../src/App';
import {DevPanel} from './DevPanel';
import {parsePreviewOptions} from './previewOptions';
import {createPreviewServices} from './services/createPreviewServices';
import {FakeStrapSource} from './strap/FakeStrapSource';
import {STRAP_SCENARIOS} from './strap/strapScenarios';

function createPreview() {
  const options = parsePreviewOptions(window.location.search);
  const strapSource = new FakeStrapSource(
    STRAP_SCENARIOS[options.strapScenario],
  );
  strapSource.updateRadio({
    adapterState: options.isBluetoothOn ? 'poweredOn' : 'poweredOff',
    isPermissionGranted: options.isPermissionGranted,
  });
  return (
    <>
      <main>
        <App
          services={createPreviewServices(strapSource, options.historyDayCount)}
        />
      </main>
      <DevPanel strapSource={strapSource} options={options} />
    </>
  );
}

const root = createRoot(document.getElementById('root')!);
try {
  root.render(createPreview());
} catch (error) {
  root.render(<p role="alert">{String(error)}</p>);
}
