/** Runs asynchronous jobs one at a time, in order. */
export class SerialQueue {
  private tail: Promise<unknown> = Promise.resolve();

  /** A rejection reaches the caller and does not block later jobs. */
  enqueueJob<Result>(runJob: () => Promise<Result>): Promise<Result> {
    const result = this.tail.then(runJob);
    this.tail = result.catch(() => {});
    return result;
  }
}
