// The real netinfo runs here, over a mock of its iOS module. That module omits
// isInternetReachable, which is what starts netinfo's reachability request.
const CHANGE_EVENT = 'netInfo.networkStatusDidChange';

function createNativeState(isConnected) {
  return { details: null, isConnected, type: isConnected ? 'wifi' : 'none' };
}

function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** netinfo keeps its configuration in module state, so each test imports it again. */
function importModules(isConnected) {
  jest.resetModules();
  const { DeviceEventEmitter, NativeModules } =
    jest.requireActual('react-native');
  const getCurrentState = jest
    .fn()
    .mockResolvedValue(createNativeState(isConnected));
  NativeModules.RNCNetInfo = {
    addListener: jest.fn(),
    configure: jest.fn(),
    getCurrentState,
    removeListeners: jest.fn(),
  };
  return {
    createMonitor:
      jest.requireActual('../networkMonitor').createNativeNetworkMonitor,
    emitState: (isNowConnected) =>
      DeviceEventEmitter.emit(CHANGE_EVENT, createNativeState(isNowConnected)),
    getCurrentState,
    NetInfo: jest.requireActual('@react-native-community/netinfo'),
  };
}

let fetchMock;

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  fetchMock = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue({ status: 204 });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('the reachability request', () => {
  test('is sent by netinfo without the adapter', async () => {
    const { NetInfo } = importModules(true);

    await NetInfo.fetch();

    expect(fetchMock).toHaveBeenCalled();
  });

  test('is not sent on import, first use, reconnect or a timer', async () => {
    const { createMonitor, emitState } = importModules(true);
    await flushPromises();
    const monitor = createMonitor();

    monitor.subscribeToReconnect(jest.fn());
    await monitor.isOnline();
    emitState(false);
    emitState(true);
    await jest.advanceTimersByTimeAsync(600_000);

    expect(fetchMock).not.toHaveBeenCalled();
  });
});

describe('isOnline', () => {
  test.each([
    [true, true],
    [false, false],
    [null, false],
  ])('maps isConnected %s to %s', async (isConnected, expected) => {
    const monitor = importModules(isConnected).createMonitor();

    expect(await monitor.isOnline()).toBe(expected);
  });

  test('reads a change for which no event was emitted', async () => {
    const { createMonitor, getCurrentState } = importModules(false);
    const monitor = createMonitor();
    await monitor.isOnline();

    getCurrentState.mockResolvedValue(createNativeState(true));

    expect(await monitor.isOnline()).toBe(true);
  });
});

describe('subscribeToReconnect', () => {
  test.each([
    [true, [true, true], 0],
    [true, [false], 0],
    [true, [false, true, true], 1],
    [false, [true], 1],
  ])(
    'from isConnected %s, with events %j, calls the listener %i times',
    async (isConnected, events, expectedCallCount) => {
      const { createMonitor, emitState } = importModules(isConnected);
      const listener = jest.fn();
      createMonitor().subscribeToReconnect(listener);
      await flushPromises();

      for (const isNowConnected of events) {
        emitState(isNowConnected);
      }

      expect(listener).toHaveBeenCalledTimes(expectedCallCount);
    },
  );
});
