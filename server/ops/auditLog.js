import { getNowIso } from '../clock.js';

/** Inside a write, logs a staff action. `action` is a code such as 'lesson_created'. */
export function recordStaffAction(context, { staffId, action, description }) {
  context.db.run(
    'INSERT INTO staff_actions (staffId, action, description, createdAt) VALUES (?, ?, ?, ?)',
    staffId,
    action,
    description,
    getNowIso(context),
  );
}

/** One row more than `limit`, newest first. */
export function listStaffActions({ db }, { cursor, limit }) {
  return db.all(
    `SELECT staff_actions.*, email AS staffEmail FROM staff_actions JOIN users ON users.id = staffId
     WHERE staff_actions.id < :cursor ORDER BY staff_actions.id DESC LIMIT :limit + 1`,
    { cursor, limit },
  );
}
