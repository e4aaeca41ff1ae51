/** What staff see of a user, or null for a record that belongs to nobody we know. */
export function findCustomer({ db }, userId = null) {
  return db.get('SELECT id, email, legalName FROM users WHERE id = ?', userId) ?? null;
}

export function describeCustomer(customer) {
  return customer?.email ?? 'an unknown customer';
}
