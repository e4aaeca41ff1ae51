import { useController } from 'react-hook-form';
import { listAddressLines } from '../../../domain/address.js';
import { formatDate } from '../../../domain/formatTime.js';
import {
  EMPLOYMENT_LABELS,
  RISK_TOLERANCE_LABELS,
  kycRequestSchema,
} from '../../../domain/identity.js';
import { DetailRow } from '../../components/DetailRow.js';
import { Card } from '../../components/Layout.js';
import { SelectField } from '../../components/SelectField.js';
import { Text } from '../../components/Text.js';

const RISK_DESCRIPTIONS = {
  low: 'I want to keep losses small, even if I earn less.',
  medium: 'I can accept some ups and downs for more growth.',
  high: 'I can accept large losses for a chance at the most growth.',
};
const RISK_OPTIONS = Object.entries(RISK_TOLERANCE_LABELS).map(([value, label]) => ({
  value,
  label,
  description: RISK_DESCRIPTIONS[value],
}));
const EMPLOYMENT_OPTIONS = Object.entries(EMPLOYMENT_LABELS).map(([value, label]) => ({
  value,
  label,
}));

const earlierStepsSchema = kycRequestSchema.omit({ employment: true, riskTolerance: true });

function FormSelectField({ control, name, ...selectProps }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField
      value={field.value}
      onChange={field.onChange}
      errorMessage={fieldState.error?.message}
      {...selectProps}
    />
  );
}

function IdentitySummary({ draft }) {
  const { legalName, dob, ssn, address } = earlierStepsSchema.parse(draft);

  return (
    <Card>
      <Text variant="heading">Check your details</Text>
      <DetailRow label="Legal name" value={legalName} />
      <DetailRow label="Date of birth" value={formatDate(dob)} />
      <DetailRow label="SSN" value={`Ends in ${ssn.slice(-4)}`} />
      <DetailRow label="Address" value={listAddressLines(address).join('\n')} />
    </Card>
  );
}

export function InvestorProfileFields({ form: { control }, draft }) {
  return (
    <>
      <FormSelectField
        control={control}
        name="employment"
        label="Employment"
        options={EMPLOYMENT_OPTIONS}
      />
      <FormSelectField
        control={control}
        name="riskTolerance"
        label="Risk tolerance"
        options={RISK_OPTIONS}
      />
      <IdentitySummary draft={draft} />
    </>
  );
}
