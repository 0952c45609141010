/** An error that a test injects. setup.ts filters it from `console.warn`. */
export class InjectedError extends Error {}
