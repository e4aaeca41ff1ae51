import { FormHeading } from '../../components/FormHeading.js';
import { CodeRequestForm } from './CodeRequestForm.js';

export function SignUpScreen() {
  return (
    <CodeRequestForm
      renderHeading={() => (
        <FormHeading
          title="Create your account"
          message="We'll confirm your email first. You need to be 18 or older, with a US address and a Social Security number."
        />
      )}
    />
  );
}
