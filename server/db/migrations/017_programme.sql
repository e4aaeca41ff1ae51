-- The partner's last answer about its banks and SIPC membership. There is at most one row.
CREATE TABLE partner_programme (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  programmeJson TEXT NOT NULL,
  asOf TEXT NOT NULL
) STRICT;
