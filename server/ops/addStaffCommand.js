import { randomBytes } from 'node:crypto';
import { parseArgs } from 'node:util';
import { emailSchema } from '../../domain/schemas.js';
import { hashPassword } from '../auth/passwords.js';
import { createUser, findUserByEmail } from '../auth/users.js';
import { systemClock } from '../clock.js';
import { getDatabasePath, runCommand } from '../commandLine.js';
import { openDatabase } from '../db/database.js';
import { recordStaffAction } from './auditLog.js';

const PASSWORD_BYTE_COUNT = 18;

function addStaff(context, { email, passwordHash }) {
  if (findUserByEmail(context, email)) throw new Error(`Email ${email} already has a login.`);
  const { id } = createUser(context, { email, passwordHash, role: 'staff' });
  const description = 'Was added to staff from the command line';
  recordStaffAction(context, { staffId: id, action: 'staff_added', description });
}

await runCommand(async () => {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length !== 1) throw new Error('Usage: npm run staff:add -- EMAIL');
  const { data: email } = emailSchema.safeParse(positionals[0]);
  if (!email) throw new Error(`EMAIL "${positionals[0]}" is not a valid email address.`);

  const password = randomBytes(PASSWORD_BYTE_COUNT).toString('base64url');
  const passwordHash = await hashPassword(password);
  const db = openDatabase(getDatabasePath());
  try {
    await db.write(() => addStaff({ db, clock: systemClock }, { email, passwordHash }));
  } finally {
    db.close();
  }
  console.log(`Added ${email} to staff. This password is shown only once:\n${password}`);
});
