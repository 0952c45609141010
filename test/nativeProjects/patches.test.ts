// An install with `--ignore-scripts` skips patch-package without a warning.
import {readText} from './projectFiles';

it('keeps the PDF report out of logcat', () => {
  const source = readText(
    'node_modules/react-native-html-to-pdf/android/src/main/java/com/htmltopdf/HtmlToPdfModule.kt',
  );

  expect(source).not.toMatch(/Log\.\w\(.*\$\{?(options|htmlString)/);
});

it('plays no tone on an iOS audio route change', () => {
  const [observerSource] = readText(
    'node_modules/react-native-sound/ios/RNSound.mm',
  ).match(/^- \(void\)audioSessionChangeObserver.*?^}/ms);

  expect(observerSource).not.toContain('[player play]');
});

it("vibrates regardless of Android's touch feedback setting", () => {
  const source = readText(
    'node_modules/react-native-haptic-feedback/android/src/main/java/com/mkuczera/haptic/vibrateFactory/VibrateFactory.java',
  );

  expect(source.match(/USAGE_\w+/g)).toEqual(['USAGE_MEDIA']);
});
