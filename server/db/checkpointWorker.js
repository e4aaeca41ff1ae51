import Database from 'better-sqlite3';

const PASS_COUNT = 3;

/** Each pass copies what was committed during the one before. None blocks the writer. */
export default function checkpointDatabase(filePath) {
  const connection = new Database(filePath, { fileMustExist: true });
  try {
    for (let passIndex = 0; passIndex < PASS_COUNT; passIndex += 1) {
      connection.pragma('wal_checkpoint(PASSIVE)');
    }
  } finally {
    connection.close();
  }
}
