/** A stand-in for AppState or BackHandler whose event a test can emit. */
function createFakeEventSource() {
  let listeners = [];
  return {
    addEventListener(_eventName, listener) {
      listeners = [listener, ...listeners];
      return {
        remove() {
          listeners = listeners.filter(other => other !== listener);
        },
      };
    },
    /** Calls the newest listener first, and stops when one returns true. */
    emitEvent: payload =>
      listeners.some(listener => listener(payload) === true),
  };
}

export const fakeAppState = createFakeEventSource();
export const fakeBackHandler = createFakeEventSource();
