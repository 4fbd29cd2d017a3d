function createEmitter() {
  const listeners = new Set();
  return {
    listeners,
    addEventListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
}

/** Stand-ins for AppState, BackHandler and Linking. Opening Settings leaves the app and returns. */
export function createSystemStandIn() {
  const AppState = createEmitter();
  const BackHandler = createEmitter();
  const emitAppState = appState => AppState.listeners.forEach(listener => listener(appState));
  return {
    AppState,
    BackHandler,
    Linking: {
      async openSettings() {
        emitAppState('background');
        emitAppState('active');
      },
    },
    /** Returns true if a listener handled the press. The newest listener runs first. */
    pressHardwareBack: () => [...BackHandler.listeners].reverse().some(listener => listener()),
  };
}
