import { execFile } from 'node:child_process';
import { readdirSync, statSync, utimesSync } from 'node:fs';
import { join } from 'node:path';
import { promisify, stripVTControlCharacters } from 'node:util';
import express from 'express';
import pLimit from 'p-limit';
import {
  PAGE_FILES,
  PROJECT_DIRECTORY,
  SOURCE_DIRECTORIES,
  findPageFile,
  routeToPageFile,
} from './pages.js';

export const BUILD_DIRECTORY = join(PROJECT_DIRECTORY, 'dist/browser');
const BUILT_PAGE_PATH = join(BUILD_DIRECTORY, PAGE_FILES['/']);
const BUILD_COMMAND_PATH = join(PROJECT_DIRECTORY, 'dev/browser/buildCommand.js');

const runOneAtATime = pLimit(1);

function getModifiedMs(filePath) {
  return statSync(filePath, { throwIfNoEntry: false })?.mtimeMs ?? 0;
}

function isBuildStale() {
  const sourcePaths = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(join(PROJECT_DIRECTORY, directory), { recursive: true }).map((name) =>
      join(directory, name),
    ),
  );
  const builtMs = getModifiedMs(BUILT_PAGE_PATH);
  return [...sourcePaths, 'package-lock.json'].some(
    (path) => getModifiedMs(join(PROJECT_DIRECTORY, path)) >= builtMs,
  );
}

/** Builds in a process of its own, so that the server starts and answers meanwhile. */
export function buildWebAppIfStale() {
  return runOneAtATime(async () => {
    if (!isBuildStale()) return;
    const startTime = new Date();
    await promisify(execFile)(process.execPath, [BUILD_COMMAND_PATH, BUILD_DIRECTORY], {
      env: { ...process.env, NODE_ENV: 'production' },
    });
    // Dated from its start, so that an edit made during the build makes it stale.
    utimesSync(BUILT_PAGE_PATH, startTime, startTime);
  });
}

async function rebuildBeforePage(request, response, next) {
  try {
    if (findPageFile(request)) await buildWebAppIfStale();
  } catch (error) {
    return response.status(500).type('text').send(stripVTControlCharacters(error.message));
  }
  next();
}

/** Serves the built pages, and rebuilds them on a reload after an edit. Mount it last. */
export function attachWebApp(app) {
  app.use(rebuildBeforePage, routeToPageFile, express.static(BUILD_DIRECTORY));
}
