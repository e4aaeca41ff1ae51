import path from 'node:path';

/** Runs a command-line entry point. A failure prints its message and sets exit code 1. */
export async function runCommand(main) {
  try {
    await main();
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}

/** npm runs scripts in the package root, and gives the caller's working directory as INIT_CWD. */
export function resolveArgumentPath(argument) {
  return path.resolve(process.env.INIT_CWD ?? '', argument);
}
