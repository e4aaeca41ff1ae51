CREATE TABLE staff_actions (
  id INTEGER PRIMARY KEY,
  staffId TEXT NOT NULL REFERENCES users,
  action TEXT NOT NULL,
  description TEXT NOT NULL,
  createdAt TEXT NOT NULL
) STRICT;
