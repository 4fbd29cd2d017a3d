/**
 * Opens a WatermelonDB adapter on demand, so that a constructor that throws and a failed set-up both
 * reach the app as a rejection, and opening can be tried again.
 */
export function createDatabaseAdapter(Adapter, adapterOptions) {
  return {
    openAdapter: ({ schema, migrations }) =>
      new Promise((resolve, reject) => {
        const adapter = new Adapter({
          ...adapterOptions,
          schema,
          migrations,
          onSetUpError: reject,
        });
        Promise.resolve(adapter.initializingPromise).then(() => resolve(adapter), reject);
      }),
  };
}
