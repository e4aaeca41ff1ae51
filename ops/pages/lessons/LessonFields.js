import { useController } from 'react-hook-form';
import { LESSON_CATEGORY_OPTIONS } from '../../../domain/lessons.js';
import { ChipGroup } from '../../../src/components/ChipGroup.js';
import { Column, Row } from '../../../src/components/Layout.js';
import { SwitchRow } from '../../../src/components/SwitchRow.js';
import { Text } from '../../../src/components/Text.js';
import { FormTextField } from '../../../src/components/TextField.js';
import { FormTextArea } from '../../components/FormTextArea.js';

export function LessonFields({ control }) {
  const { field: category } = useController({ control, name: 'category' });
  const { field: published } = useController({ control, name: 'published' });
  return (
    <>
      <FormTextField control={control} name="title" label="Title" autoFocus />
      <FormTextArea control={control} name="summary" label="Summary" />
      <Column>
        <Text variant="label" weight="semiBold" aria-hidden>
          Category
        </Text>
        <ChipGroup
          label="Category"
          options={LESSON_CATEGORY_OPTIONS}
          value={category.value}
          onChange={category.onChange}
        />
      </Column>
      <FormTextField
        control={control}
        name="videoUrl"
        label="Video address"
        inputMode="url"
        hint="An https:// address of an MP4 file, or a path on this server."
      />
      <Row gap={16} align="flex-start">
        <Column fill>
          <FormTextField
            control={control}
            name="durationSec"
            label="Length in seconds"
            inputMode="numeric"
            hint="Progress is measured against this."
          />
        </Column>
        <Column fill>
          <FormTextField
            control={control}
            name="order"
            label="Order"
            inputMode="numeric"
            hint="Lower numbers come first in the category."
          />
        </Column>
      </Row>
      <SwitchRow title="Published" isOn={published.value} onChange={published.onChange} />
    </>
  );
}
