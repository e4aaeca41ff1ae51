import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_ALERTS_PER_USER } from '../../../domain/alerts.js';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Divider } from '../../components/Layout.js';
import { MutationDialog } from '../../components/MutationDialog.js';
import { QueryList } from '../../components/QueryList.js';
import { Screen } from '../../components/Screen.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { ROUTES } from '../../navigation/routes.js';
import { alertsApi, useGetAlertsQuery } from '../../store/api/alertsApi.js';
import { PermissionBanner } from '../inbox/PermissionBanner.js';
import { AlertRow, describeAlert } from './AlertRow.js';

function DeleteAlertDialog({ alert, onClose }) {
  return (
    <MutationDialog
      title="Delete this alert?"
      message={describeAlert(alert)}
      cancelLabel="Keep alert"
      confirmLabel="Delete"
      isDestructive
      endpoint={alertsApi.endpoints.deleteAlert}
      argument={alert.id}
      onClose={onClose}
    />
  );
}

export function AlertsScreen({ navigation }) {
  const isOnline = useIsOnline();
  const alertsQuery = useGetAlertsQuery();
  const [alertIdToDelete, setAlertIdToDelete] = useState(null);
  const alerts = alertsQuery.data ?? [];
  const isNearLimit = alerts.length >= 0.8 * MAX_ALERTS_PER_USER;
  const alertToDelete = alerts.find(({ id }) => id === alertIdToDelete);

  const footer = (
    <Button
      label="New alert"
      disabled={!isOnline}
      onPress={() => navigation.navigate(ROUTES.newAlert)}
    />
  );

  return (
    <Screen
      title="Alerts"
      subtitle={isNearLimit && `${alerts.length} of ${MAX_ALERTS_PER_USER} allowed`}
      isScrollable={false}
      footer={footer}
    >
      <QueryList
        query={alertsQuery}
        header={<PermissionBanner canAsk={alerts.length > 0} />}
        renderItem={(alert) => <AlertRow alert={alert} onDelete={setAlertIdToDelete} />}
        ListHeaderComponentStyle={styles.header}
        ItemSeparatorComponent={Divider}
        emptyState={
          <EmptyState
            icon="bell-ring-outline"
            title="No alerts yet"
            message="Add one to hear when a price crosses your level, jumps in a day, or the meter changes its signal."
          />
        }
      />
      {alertToDelete && (
        <DeleteAlertDialog alert={alertToDelete} onClose={() => setAlertIdToDelete(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: 6 } });
