// A layer may import only the layers that follow it in this list.
const LAYERS = [
  ['navigation', 'screens'],
  ['components'],
  ['hooks', 'contexts'],
  ['tasks'],
  ['storage', 'services'],
  ['domain', 'utils'],
];

const TOOLING_IMPORTS = {
  group: ['**/dev/**', '**/test/**', '**/services/native/**'],
  message: 'Entry points construct services and pass them to App.',
};

const REACT_FREE_DIRECTORIES = ['tasks', 'storage', 'domain', 'utils'];

function createLayerOverride(directory, layerIndex) {
  const patterns = [
    TOOLING_IMPORTS,
    ...LAYERS.slice(0, layerIndex)
      .flat()
      .map(upperDirectory => ({
        group: [`**/${upperDirectory}/**`],
        message: `${directory}/ must not depend on ${upperDirectory}/.`,
      })),
  ];
  if (REACT_FREE_DIRECTORIES.includes(directory)) {
    patterns.push({
      group: ['react', 'react-*', '@react-*/*'],
      message: `${directory}/ must not depend on React or React Native.`,
    });
  }
  return {
    files: [`src/${directory}/**`],
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android/', 'ios/', 'build/', 'vendor/'],
  overrides: [
    {
      files: ['src/**'],
      rules: {
        'no-restricted-imports': ['error', {patterns: [TOOLING_IMPORTS]}],
        'react/jsx-no-literals': 'error',
      },
    },
    ...LAYERS.flatMap((directories, layerIndex) =>
      directories.map(directory => createLayerOverride(directory, layerIndex)),
    ),
    {
      // Bluetooth packets contain bit fields.
      files: ['src/domain/strap/**'],
      rules: {'no-bitwise': 'off'},
    },
    {
      files: ['*.mjs'],
      env: {node: true},
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
    {files: ['test/**', 'scripts/**'], env: {jest: true, node: true}},
  ],
};
