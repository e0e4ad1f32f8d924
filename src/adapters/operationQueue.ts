// Runs asynchronous native operations one at a time, in call order.

export type EnqueueOperation = (operation: () => Promise<void>) => Promise<void>;

/** A rejection reaches the operation's own caller and does not stop later operations. */
export function createOperationQueue(): EnqueueOperation {
  let lastOperation = Promise.resolve();
  return operation => {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  };
}
