import { describeAlertCondition } from '../../../domain/alerts.js';
import { formatAssetLabel } from '../../../domain/assets.js';
import { formatDateTime } from '../../../domain/formatTime.js';
import { getAssetRowProps } from '../../components/AssetIdentity.js';
import { IconButton } from '../../components/Button.js';
import { Column, Row } from '../../components/Layout.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { FieldError } from '../../components/TextField.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useSetAlertActiveMutation } from '../../store/api/alertsApi.js';

/** "BTC (Coin): Rises above $100,000.00". */
export function describeAlert(alert) {
  return `${formatAssetLabel(alert.asset)}: ${describeAlertCondition(alert)}`;
}

function describeStatus({ active, isArmed, lastFiredAt }) {
  if (lastFiredAt) return `Last sent ${formatDateTime(lastFiredAt)}`;
  return active && !isArmed ? 'Waiting for the price to come back' : null;
}

export function AlertRow({ alert, onDelete }) {
  const isOnline = useIsOnline();
  const [setAlertActive, { error }] = useSetAlertActiveMutation();
  return (
    <Column>
      <Row gap={4}>
        <Column fill>
          <SwitchRow
            aria-label={describeAlert(alert)}
            {...getAssetRowProps(alert.asset)}
            subtitle={[describeAlertCondition(alert), describeStatus(alert)]
              .filter(Boolean)
              .join('\n')}
            isOn={alert.active}
            disabled={!isOnline}
            onChange={(active) => setAlertActive({ id: alert.id, active })}
          />
        </Column>
        <IconButton
          icon="trash-can-outline"
          label={`Delete ${describeAlert(alert)}`}
          size={20}
          color="secondary"
          disabled={!isOnline}
          onPress={() => onDelete(alert.id)}
        />
      </Row>
      <FieldError message={error?.message} />
    </Column>
  );
}
