import { NativeModules } from 'react-native';
import { cacheStorage, createSecureStorage } from '../../../device/storage.js';

const crashReporter = { captureError: jest.fn() };

test('an absent key reads as null', async () => {
  expect(await createSecureStorage(crashReporter).getItem('session')).toBeNull();
});

test('a value survives a restart', async () => {
  await createSecureStorage(crashReporter).setItem('session', 'token');
  expect(await createSecureStorage(crashReporter).getItem('session')).toBe('token');
});

test('a value does not survive a reinstall', async () => {
  await createSecureStorage(crashReporter).setItem('session', 'token');
  await cacheStorage.clear();
  expect(await createSecureStorage(crashReporter).getItem('session')).toBeNull();
});

test('removeItem deletes the value', async () => {
  const secureStorage = createSecureStorage(crashReporter);
  await secureStorage.setItem('session', 'token');
  await secureStorage.removeItem('session');
  expect(await secureStorage.getItem('session')).toBeNull();
});

test('removeItem succeeds for an absent key', async () => {
  await expect(createSecureStorage(crashReporter).removeItem('session')).resolves.toBeUndefined();
});

test('removeItem rejects for any other Keychain error', async () => {
  const lockedError = Object.assign(new Error('errSecInteractionNotAllowed'), { code: '-25308' });
  jest.spyOn(NativeModules.RNEncryptedStorage, 'removeItem').mockRejectedValueOnce(lockedError);
  await expect(createSecureStorage(crashReporter).removeItem('session')).rejects.toBe(lockedError);
});

test('an unwritable cache is reported and does not block the secure storage', async () => {
  const diskError = new Error('Disk full');
  jest.spyOn(cacheStorage, 'setItem').mockRejectedValueOnce(diskError);
  expect(await createSecureStorage(crashReporter).getItem('session')).toBeNull();
  expect(crashReporter.captureError).toHaveBeenCalledWith(diskError);
});
