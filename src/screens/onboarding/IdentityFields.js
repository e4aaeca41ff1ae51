import { useController, useWatch } from 'react-hook-form';
import { Platform } from 'react-native';
import { insertDateSlashes, parseBirthDate } from '../../../domain/birthDate.js';
import { formatDate } from '../../../domain/formatTime.js';
import { Banner } from '../../components/Banner.js';
import { Column, Row } from '../../components/Layout.js';
import { SecretField } from '../../components/SecretField.js';
import { FormTextField } from '../../components/TextField.js';

/** A field for a name, whose return key moves on to the field `nextName`. */
function NameField({ form, nextName, ...fieldProps }) {
  return (
    <FormTextField
      control={form.control}
      autoCapitalize="words"
      enterKeyHint="next"
      submitBehavior="submit"
      onSubmitEditing={() => form.setFocus(nextName)}
      {...fieldProps}
    />
  );
}

export function PersonalFields({ form }) {
  const { field: dobField } = useController({ control: form.control, name: 'dob' });
  const { date } = parseBirthDate(dobField.value);
  return (
    <>
      <NameField
        form={form}
        name="legalName"
        nextName="dob"
        label="Full legal name"
        autoComplete="name"
      />
      <FormTextField
        control={form.control}
        name="dob"
        label="Date of birth"
        placeholder="MM/DD/YYYY"
        hint={date ? formatDate(date) : 'You must be 18 or older.'}
        inputMode="numeric"
        autoComplete="bday"
        onChangeText={(text) => dobField.onChange(insertDateSlashes(text))}
        onSubmitEditing={form.submitForm}
      />
    </>
  );
}

export function SsnFields({ form }) {
  const digits = useWatch({ control: form.control, name: 'ssn' }).replace(/\D/g, '');
  return (
    <>
      <SecretField
        control={form.control}
        name="ssn"
        label="Social Security number"
        hint={digits.length === 9 ? `Ends in ${digits.slice(-4)}` : '9 digits'}
        inputMode="numeric"
        autoComplete="off"
        importantForAutofill="no"
        autoFocus
        onSubmitEditing={form.submitForm}
      />
      <Banner
        icon="lock-outline"
        message="We send it once to our broker partner and keep only the last 4 digits. It is never saved on this phone."
      />
    </>
  );
}

// On Android, React Native maps 'address-line1' and 'address-line2' to the state and the city.
const ADDRESS_AUTOFILL = Platform.select({
  android: {
    unit: 'postal-address-extended',
    city: 'postal-address-locality',
    state: 'postal-address-region',
  },
  default: { unit: 'address-line2', city: 'address-level2', state: 'address-level1' },
});

export function AddressFields({ form }) {
  return (
    <>
      <NameField
        form={form}
        name="address.line1"
        nextName="address.line2"
        label="Street address"
        autoComplete="street-address"
        textContentType="streetAddressLine1"
      />
      <NameField
        form={form}
        name="address.line2"
        nextName="address.city"
        label="Apartment or unit (optional)"
        autoComplete={ADDRESS_AUTOFILL.unit}
        textContentType="streetAddressLine2"
      />
      <NameField
        form={form}
        name="address.city"
        nextName="address.state"
        label="City"
        autoComplete={ADDRESS_AUTOFILL.city}
        textContentType="addressCity"
      />
      <Row gap={10} align="flex-start">
        <Column fill>
          <NameField
            form={form}
            name="address.state"
            nextName="address.postalCode"
            label="State"
            autoComplete={ADDRESS_AUTOFILL.state}
            textContentType="addressState"
          />
        </Column>
        <Column fill>
          <FormTextField
            control={form.control}
            name="address.postalCode"
            label="ZIP code"
            inputMode="numeric"
            autoComplete="postal-code"
            onSubmitEditing={form.submitForm}
          />
        </Column>
      </Row>
    </>
  );
}
