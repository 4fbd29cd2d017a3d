// Fault injection. `beforeCall(methodName, args)` is awaited before each operation: it can throw to
// fail the operation, or never settle to stop the caller there.

const ADAPTER_METHOD_NAMES = ['batch', 'unsafeQueryRaw', 'queryIds'];

/** Wraps every method of `target`, all of which must be asynchronous. */
export function interceptMethods(target, beforeCall) {
  const wrapMethod =
    name =>
    async (...args) => {
      await beforeCall(name, args);
      return target[name](...args);
    };
  const methodNames = Object.keys(target).filter(name => typeof target[name] === 'function');
  return { ...target, ...Object.fromEntries(methodNames.map(name => [name, wrapMethod(name)])) };
}

/** Wraps the `databaseAdapter` service and the callback-style WatermelonDB adapter that it opens. */
export function interceptDatabase(databaseAdapter, beforeCall) {
  async function openAdapter(options) {
    const adapter = await databaseAdapter.openAdapter(options);
    const intercepted = Object.create(adapter);
    for (const name of ADAPTER_METHOD_NAMES) {
      intercepted[name] = async (argument, callback) => {
        try {
          await beforeCall(name, [argument]);
          adapter[name](argument, callback);
        } catch (error) {
          callback({ error });
        }
      };
    }
    return intercepted;
  }
  return interceptMethods({ openAdapter }, beforeCall);
}
