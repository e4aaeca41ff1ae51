export const INVALID_CREDENTIALS = {
  code: 'invalid_credentials',
  message: "That email and password don't match.",
};

export const INVALID_CODE = {
  code: 'invalid_code',
  message: 'That code is wrong or no longer works. Check it, or get a new one.',
  field: 'code',
};

// The rest are sent only to someone who has proved the password or the mailed code.

export const WRONG_CURRENT_PASSWORD = {
  code: 'wrong_password',
  message: "That isn't your current password",
  field: 'currentPassword',
};

export const NO_ACCOUNT = {
  code: 'no_account',
  message: "This email doesn't have an account yet. Create one to continue.",
};

export const ACCOUNT_EXISTS = {
  code: 'email_taken',
  message: 'This email already has an account. Sign in instead.',
};

/** Keyed by the role that the login really has. */
export const WRONG_ROLE = {
  staff: {
    code: 'staff_login',
    message: 'This is a staff login. Sign in to the Ops console with your password instead.',
  },
  investor: {
    code: 'investor_login',
    message: "This isn't a staff login. Sign in to the Truepenny app instead.",
  },
};
