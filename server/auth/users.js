import { getNowIso } from '../clock.js';
import { createId } from '../db/ids.js';

export function createUser(context, { email, passwordHash, role = 'investor' }) {
  return context.db.get(
    `INSERT INTO users (id, email, passwordHash, role, createdAt)
     VALUES (:id, :email, :passwordHash, :role, :createdAt) RETURNING *`,
    { id: createId(), email, passwordHash, role, createdAt: getNowIso(context) },
  );
}

export function findUser({ db }, userId) {
  return db.get('SELECT * FROM users WHERE id = ?', userId);
}

export function findUserByEmail({ db }, email) {
  return db.get('SELECT * FROM users WHERE email = ?', email);
}

export function serializeUser(user) {
  return {
    id: user.id,
    email: user.email,
    role: user.role,
    createdAt: user.createdAt,
    kycState: user.kycState,
    legalName: user.legalName,
    dob: user.dob,
    ssnLast4: user.ssnLast4,
    address: JSON.parse(user.addressJson),
    employment: user.employment,
    riskTolerance: user.riskTolerance,
    brokerCustomerId: user.brokerCustomerId,
  };
}
