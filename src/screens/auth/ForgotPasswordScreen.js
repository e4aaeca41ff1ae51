import { FormHeading } from '../../components/FormHeading.js';
import { CodeRequestForm } from './CodeRequestForm.js';

export function ForgotPasswordScreen({ route }) {
  return (
    <CodeRequestForm
      isPasswordReset
      initialEmail={route.params.email}
      renderHeading={() => (
        <FormHeading
          title="Reset your password"
          message="We'll email you a code, and then you can choose a new password."
        />
      )}
    />
  );
}
