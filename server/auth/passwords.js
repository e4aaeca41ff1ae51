import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

// One of OWASP's equivalent scrypt settings. It needs 16 MiB a hash, where N = 2^17 needs 128.
const SCRYPT_PARAMETERS = { N: 2 ** 14, r: 8, p: 5 };
const SALT_BYTE_COUNT = 16;
const KEY_BYTE_COUNT = 32;

const runScrypt = promisify(scrypt);

function deriveKey(password, salt, parameters) {
  return runScrypt(password.normalize('NFKC'), salt, KEY_BYTE_COUNT, parameters);
}

function encodeHash(salt, key) {
  const { N, r, p } = SCRYPT_PARAMETERS;
  return ['scrypt', N, r, p, salt.toString('base64'), key.toString('base64')].join('$');
}

const UNMATCHABLE_HASH = encodeHash(randomBytes(SALT_BYTE_COUNT), randomBytes(KEY_BYTE_COUNT));

export async function hashPassword(password) {
  const salt = randomBytes(SALT_BYTE_COUNT);
  return encodeHash(salt, await deriveKey(password, salt, SCRYPT_PARAMETERS));
}

/** Takes equally long without a `passwordHash`, so timing does not reveal unknown emails. */
export async function verifyPassword(password, passwordHash = UNMATCHABLE_HASH) {
  const [, N, r, p, salt, expectedKey] = passwordHash.split('$');
  const parameters = { N: Number(N), r: Number(r), p: Number(p) };
  const key = await deriveKey(password, Buffer.from(salt, 'base64'), parameters);
  return timingSafeEqual(key, Buffer.from(expectedKey, 'base64'));
}
