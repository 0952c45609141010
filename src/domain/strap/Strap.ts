/** `name` is null when the device advertises none. */
export type Strap = {id: string; name: string | null};

const POLAR_SERIAL_NAME_PATTERN = /^Polar .+ [0-9A-F]{8}$/i;

/** A new battery can change `id`; the serial number in a Polar name is permanent. */
export function isSameStrap(left: Strap, right: Strap): boolean {
  return (
    left.id === right.id ||
    (left.name === right.name &&
      POLAR_SERIAL_NAME_PATTERN.test(left.name ?? ''))
  );
}

/** Any other device may be an optical sensor, which smooths its RR intervals. */
export function isPolarChestStrap({name}: Strap): boolean {
  return name?.startsWith('Polar H') ?? false;
}
