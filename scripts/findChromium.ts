import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ||
    EXECUTABLE_NAMES.map(name => which.sync(name, {nothrow: true})).find(
      Boolean,
    );
  if (!path) {
    throw new Error(
      `CHROMIUM_PATH must be set, or PATH must contain one of ${EXECUTABLE_NAMES.join(', ')}`,
    );
  }
  return path;
}
