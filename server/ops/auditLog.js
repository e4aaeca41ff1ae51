/** Inside a write, logs a staff action. `action` is a code such as 'lesson_created'. */
export function recordStaffAction({ db, clock }, { staffId, action, description }) {
  db.run(
    'INSERT INTO staff_actions (staffId, action, description, createdAt) VALUES (?, ?, ?, ?)',
    staffId,
    action,
    description,
    new Date(clock.now()).toISOString(),
  );
}
