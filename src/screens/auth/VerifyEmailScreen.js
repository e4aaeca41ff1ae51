import { useState } from 'react';
import { CodeEntryForm } from './CodeEntryForm.js';
import { PasswordSetupForm } from './PasswordSetupForm.js';

/** Both steps share one route, so that the code is never a route parameter. */
export function VerifyEmailScreen({ route }) {
  const { email, isPasswordReset } = route.params;
  const [verification, setVerification] = useState(null);
  if (verification) return <PasswordSetupForm email={email} {...verification} />;
  return (
    <CodeEntryForm
      email={email}
      isPasswordReset={isPasswordReset}
      onPasswordNeeded={setVerification}
    />
  );
}
