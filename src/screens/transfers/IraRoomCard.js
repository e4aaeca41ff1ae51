import { formatCents } from '../../../domain/formatNumber.js';
import { ChipGroup } from '../../components/ChipGroup.js';
import { DetailRow } from '../../components/DetailRow.js';
import { Card, Divider, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';

/** `openYears` has two entries until April 15, when a deposit may still name the year before. */
export function IraRoomCard({ form: { values, contributions, changeValue }, openYears }) {
  const isOneTime = values.frequency === 'once';
  const { taxYear, limitCents, contributedCents, roomCents } = isOneTime
    ? contributions
    : openYears[0];
  const hasYearChoice = isOneTime && openYears.length > 1;

  return (
    <Card>
      {hasYearChoice && (
        <Row spread wrap>
          <Text variant="strong" aria-hidden>
            Tax year
          </Text>
          <ChipGroup
            label="Tax year"
            options={openYears.map((year) => ({ value: year.taxYear, label: `${year.taxYear}` }))}
            value={taxYear}
            onChange={(year) => changeValue('taxYear', year)}
          />
        </Row>
      )}
      <DetailRow label={`${taxYear} IRA limit`} value={formatCents(limitCents)} />
      <DetailRow label="Contributed or pending" value={formatCents(-contributedCents)} />
      <Divider />
      <DetailRow label="Room left" value={formatCents(roomCents)} isTotal />
      <Text variant="caption" color="secondary">
        This counts Truepenny contributions only. IRAs elsewhere share the same limit.
        {hasYearChoice && ` You can contribute for ${openYears[1].taxYear} until April 15.`}
        {!isOneTime && ' We skip any recurring deposit that would go over it, and tell you.'}
      </Text>
    </Card>
  );
}
