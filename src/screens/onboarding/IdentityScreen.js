import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useDispatch } from 'react-redux';
import { createIdentityFormSchema } from '../../../domain/identity.js';
import { Button } from '../../components/Button.js';
import { FormHeading } from '../../components/FormHeading.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { Screen } from '../../components/Screen.js';
import { SignOutButton } from '../../components/SignOutButton.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useSensitiveForm } from '../../hooks/useSensitiveForm.js';
import { useServerTime } from '../../hooks/useServerTime.js';
import { kycApi } from '../../store/api/kycApi.js';
import { AddressFields, PersonalFields, SsnFields } from './IdentityFields.js';
import { InvestorProfileFields } from './InvestorProfileFields.js';

const EMPTY_DRAFT = {
  legalName: '',
  dob: '',
  ssn: '',
  address: { line1: '', line2: '', city: '', state: '', postalCode: '' },
  employment: '',
  riskTolerance: '',
};

const STEPS = [
  {
    title: 'Tell us who you are',
    message: "The law requires us to verify every investor. Use the name that's on your ID.",
    fieldMask: { legalName: true, dob: true },
    Fields: PersonalFields,
  },
  {
    title: 'Your Social Security number',
    message: 'We need it to confirm your identity and for tax reporting.',
    fieldMask: { ssn: true },
    Fields: SsnFields,
  },
  {
    title: 'Where do you live?',
    message: 'Use your home address in the United States.',
    fieldMask: { address: true },
    Fields: AddressFields,
  },
  {
    title: 'Work and risk',
    message: 'Our broker partner asks this of everyone. There are no wrong answers.',
    fieldMask: { employment: true, riskTolerance: true },
    Fields: InvestorProfileFields,
  },
];

// This route is the root of its stack, so Android's Back would otherwise close the app.
function useAndroidBack(onBack) {
  useEffect(() => {
    if (Platform.OS !== 'android' || !onBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}

function IdentityStep({ stepIndex, draft, onStepChange }) {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const nowMs = useServerTime();
  const { title, message, fieldMask, Fields } = STEPS[stepIndex];
  const isFirstStep = stepIndex === 0;
  const isLastStep = stepIndex === STEPS.length - 1;
  const form = useSensitiveForm({
    schema: createIdentityFormSchema(nowMs).pick(fieldMask),
    defaultValues: draft,
    onSubmit: isLastStep ? submitIdentity : () => openStep(stepIndex + 1),
  });
  const goBack = isFirstStep ? undefined : () => openStep(stepIndex - 1);
  useAndroidBack(goBack);

  function openStep(index) {
    onStepChange({ stepIndex: index, draft: form.getValues() });
  }

  async function submitIdentity() {
    const kycStatus = await form.postRequest('/kyc', form.getValues());
    if (kycStatus)
      await dispatch(kycApi.util.upsertQueryData('getKycStatus', undefined, kycStatus));
  }

  const stepLabel = `Step ${stepIndex + 1} of ${STEPS.length}`;
  const footer = (
    <Button
      label={isLastStep ? 'Verify my identity' : 'Continue'}
      isLoading={form.isSubmitting}
      disabled={isLastStep && !isOnline}
      onPress={form.submitForm}
    />
  );

  return (
    <Screen
      title={stepLabel}
      onBack={goBack}
      actions={isFirstStep && <SignOutButton compact variant="plain" />}
      error={form.error}
      footer={footer}
    >
      <ProgressBar
        label={stepLabel}
        fraction={(stepIndex + 1) / STEPS.length}
        color="accentGraphic"
      />
      <FormHeading title={title} message={message} />
      <Fields form={form} draft={draft} />
    </Screen>
  );
}

/** The draft holds the SSN, so it lives only in this component's state. */
export function IdentityScreen() {
  const [progress, setProgress] = useState({ stepIndex: 0, draft: EMPTY_DRAFT });
  return <IdentityStep key={progress.stepIndex} {...progress} onStepChange={setProgress} />;
}
