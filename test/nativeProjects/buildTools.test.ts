import {devDependencies} from '../../package.json';
import {readText} from './projectFiles';

it('has one version of the three CLI packages', () => {
  const version = devDependencies['@react-native-community/cli'];

  expect(devDependencies).toMatchObject({
    '@react-native-community/cli-platform-android': version,
    '@react-native-community/cli-platform-ios': version,
  });
});

it("has a CLI that opens Xcode 27's replacement for Simulator.app", () => {
  expect(
    readText(
      'node_modules/@react-native-community/cli-platform-apple/build/commands/runCommand/runOnSimulator.js',
    ),
  ).toContain('DeviceHub.app');
});

it('gives Gradle enough memory for a release build', () => {
  expect(readText('android/gradle.properties')).toMatch(
    /^org\.gradle\.jvmargs=-Xmx4096m -XX:MaxMetaspaceSize=1536m$/m,
  );
});

it('installs tsort for CocoaPods', () => {
  expect(readText('Gemfile')).toMatch(/^gem 'tsort'$/m);
});
