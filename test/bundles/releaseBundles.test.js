import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative, sep } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../../', import.meta.url));
const HOST = `${process.platform}-${process.arch}`;
const HERMESC_PATH = {
  'linux-x64': 'linux64-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'darwin-arm64': 'osx-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
}[HOST];
const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|test|bench|server|ops)\/|node_modules\/(react-native-web|react-dom)\//;
const VARIABLES = {
  APP_API_URL: 'https://api.truepenny.example',
  APP_SENTRY_DSN: 'https://publickey@sentry.invalid/1',
  PARTNER_API_KEY: 'server-only-secret',
};

function runCommand(command, args) {
  return promisify(execFile)(command, args, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...VARIABLES },
  });
}

function readSourcePaths(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources.map((source) => relative(PROJECT_DIRECTORY, source).replaceAll(sep, '/'));
}

for (const platform of ['android', 'ios']) {
  describe(`the ${platform} release bundle`, () => {
    const outputDirectory = mkdtempSync(join(tmpdir(), 'truepenny-bundle-'));
    const bundlePath = join(outputDirectory, 'index.bundle');
    const sourceMapPath = `${bundlePath}.map`;
    const isInBundle = (text) => readFileSync(bundlePath, 'utf8').includes(text);

    // Gradle and Xcode also leave minification to hermesc.
    before(() =>
      runCommand(process.execPath, [
        'node_modules/react-native/cli.js',
        'bundle',
        `--platform=${platform}`,
        '--dev=false',
        '--minify=false',
        '--max-workers=2',
        '--entry-file=index.js',
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${sourceMapPath}`,
      ]),
    );
    after(() => rmSync(outputDirectory, { recursive: true }));

    test('has no development, server or browser code', () => {
      const sourcePaths = readSourcePaths(sourceMapPath);
      assert.ok(sourcePaths.includes('src/App.js'));
      assert.deepEqual(
        sourcePaths.filter((path) => FORBIDDEN_SOURCE_PATTERN.test(path)),
        [],
      );
    });

    test("has the app's settings", () => {
      assert.ok(isInBundle(VARIABLES.APP_API_URL));
      assert.ok(isInBundle(VARIABLES.APP_SENTRY_DSN));
    });

    test("has none of the server's settings", () => {
      assert.ok(!isInBundle(VARIABLES.PARTNER_API_KEY));
    });

    const skip = !HERMESC_PATH && `hermes-compiler has no hermesc binary for ${HOST}`;
    test('compiles to Hermes bytecode', { skip }, async () => {
      const bytecodePath = `${bundlePath}.hbc`;
      const compilerPath = join(
        PROJECT_DIRECTORY,
        'node_modules/hermes-compiler/hermesc',
        HERMESC_PATH,
      );
      await runCommand(compilerPath, [
        '-w',
        '-O0',
        '-emit-binary',
        '-out',
        bytecodePath,
        bundlePath,
      ]);
      assert.ok(statSync(bytecodePath).size > 0);
    });
  });
}
