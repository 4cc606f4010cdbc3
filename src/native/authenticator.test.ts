import { createAuthenticator } from './authenticator';

const mockGetEnrolledLevel = jest.fn();
const mockAuthenticate = jest.fn();

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
  getEnrolledLevelAsync: () => mockGetEnrolledLevel(),
  authenticateAsync: (options: object) => mockAuthenticate(options),
}));

beforeEach(() => jest.resetAllMocks());

describe('hasCredential', () => {
  test.each([
    ['a passcode alone, denied Face ID or a biometric lockout', 1],
    ['weak biometrics', 2],
    ['strong biometrics', 3],
  ])('is true with %s', async (_description, securityLevel) => {
    mockGetEnrolledLevel.mockResolvedValue(securityLevel);

    expect(await createAuthenticator().hasCredential()).toBe(true);
  });

  test('is false with neither biometrics nor a passcode', async () => {
    mockGetEnrolledLevel.mockResolvedValue(0);

    expect(await createAuthenticator().hasCredential()).toBe(false);
  });

  test('rejects when the device cannot be queried', async () => {
    mockGetEnrolledLevel.mockRejectedValue(new Error('React context lost'));

    await expect(createAuthenticator().hasCredential()).rejects.toThrow('React context lost');
  });
});

describe('authenticate', () => {
  test('keeps the default options, which offer the passcode as fallback', async () => {
    await createAuthenticator().authenticate('Unlock Revisit');

    expect(mockAuthenticate.mock.calls).toEqual([[{ promptMessage: 'Unlock Revisit' }]]);
  });

  test.each([
    [{ success: true }, 'success'],
    [{ success: false, error: 'user_cancel' }, 'cancelled'],
    [{ success: false, error: 'system_cancel' }, 'cancelled'],
    [{ success: false, error: 'app_cancel' }, 'cancelled'],
    [{ success: false, error: 'lockout' }, 'failed'],
    [{ success: false, error: 'not_available' }, 'failed'],
    [{ success: false, error: 'unknown: -1004, User interaction required.' }, 'failed'],
    [{ success: 'false' }, 'failed'],
    [{}, 'failed'],
  ])('maps %j to %s', async (libraryResult, expectedResult) => {
    mockAuthenticate.mockResolvedValue(libraryResult);

    expect(await createAuthenticator().authenticate('Unlock')).toBe(expectedResult);
  });

  test('resolves failed when the library rejects', async () => {
    mockAuthenticate.mockRejectedValue(new Error('The current activity is no longer available'));

    expect(await createAuthenticator().authenticate('Unlock')).toBe('failed');
  });

  test('cancels a call made while a prompt is open', async () => {
    const authenticator = createAuthenticator();
    mockAuthenticate.mockResolvedValue({ success: true });

    const results = await Promise.all([
      authenticator.authenticate('Unlock'),
      authenticator.authenticate('Turn off the lock'),
    ]);

    expect(results).toEqual(['success', 'cancelled']);
  });

  test('prompts again after a rejection', async () => {
    const authenticator = createAuthenticator();
    mockAuthenticate.mockRejectedValueOnce(new Error('Internal error'));
    mockAuthenticate.mockResolvedValueOnce({ success: true });
    await authenticator.authenticate('Unlock');

    expect(await authenticator.authenticate('Unlock')).toBe('success');
  });
});
