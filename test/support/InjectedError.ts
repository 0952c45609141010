/** A failure that a test causes on purpose. The test setup does not print it. */
export class InjectedError extends Error {}
