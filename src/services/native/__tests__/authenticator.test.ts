import { NativeModules } from 'react-native';

const bridge = { isSensorAvailable: jest.fn(), simplePrompt: jest.fn() };
// The library reads its native module at import.
NativeModules.ReactNativeBiometrics = bridge;
const authenticator = jest
  .requireActual('../authenticator')
  .createNativeAuthenticator();

afterEach(() => jest.resetAllMocks());

test('allows the device passcode in the prompt', async () => {
  bridge.simplePrompt.mockResolvedValue({ success: true });

  expect(await authenticator.authenticate('Unlock Daykeep')).toBe('success');
  expect(bridge.simplePrompt).toHaveBeenCalledWith(
    expect.objectContaining({
      allowDeviceCredentials: true,
      promptMessage: 'Unlock Daykeep',
    }),
  );
});

test('maps an unsuccessful prompt to cancelled', async () => {
  bridge.simplePrompt.mockResolvedValue({ success: false });

  expect(await authenticator.authenticate('Unlock')).toBe('cancelled');
});

test.each([
  ['Error Domain=com.apple.LocalAuthentication Code=-8 "…"', 'lockedOut'],
  ['Error Domain=com.apple.LocalAuthentication Code=-4 "…"', 'cancelled'],
  ['Error Domain=com.apple.LocalAuthentication Code=-1 "…"', 'failed'],
  ['Too many attempts. Try again later.', 'lockedOut'],
  ['Fingerprint operation canceled.', 'cancelled'],
  ['Demasiados intentos.', 'failed'],
])('maps the rejection %s to %s', async (message, expected) => {
  bridge.simplePrompt.mockRejectedValue(new Error(message));

  expect(await authenticator.authenticate('Unlock')).toBe(expected);
});

test.each([true, false])(
  'reports passcode availability %s without requiring biometrics',
  async (available) => {
    bridge.isSensorAvailable.mockResolvedValue({ available });

    expect(await authenticator.hasPasscode()).toBe(available);
    expect(bridge.isSensorAvailable).toHaveBeenCalledWith({
      allowDeviceCredentials: true,
    });
  },
);
