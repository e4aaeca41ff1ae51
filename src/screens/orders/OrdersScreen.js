import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState.js';
import { Divider } from '../../components/Layout.js';
import { QueryList } from '../../components/QueryList.js';
import { Screen } from '../../components/Screen.js';
import { TextTabs } from '../../components/TextTabs.js';
import { ROUTES } from '../../navigation/routes.js';
import { openTab } from '../../navigation/stackActions.js';
import { useGetOpenOrdersQuery, useGetOrdersInfiniteQuery } from '../../store/api/ordersApi.js';
import { GUTTER } from '../../theme/metrics.js';
import { CancelOrderDialog } from './CancelOrderDialog.js';
import { OrderCard } from './OrderCard.js';

const EMPTY_TEXTS = {
  open: {
    title: 'No open orders',
    message: 'An order shows here until it fills, expires or is cancelled.',
  },
  past: { title: 'No past orders', message: 'Finished orders show here, each with its receipt.' },
};

export function OrdersScreen({ navigation }) {
  const [tab, setTab] = useState('open');
  const [orderToCancel, setOrderToCancel] = useState(null);
  const openQuery = useGetOpenOrdersQuery();
  const pastQuery = useGetOrdersInfiniteQuery({ state: 'past' }, { skip: tab !== 'past' });
  const openCount = openQuery.data?.length;
  const tabs = [
    { value: 'open', label: openCount ? `Open (${openCount})` : 'Open' },
    { value: 'past', label: 'Past' },
  ];
  const discoverAction = {
    label: 'Find an investment',
    onPress: () => openTab(navigation, ROUTES.discover),
  };

  return (
    <Screen title="Orders" isScrollable={false}>
      <View style={styles.tabs}>
        <TextTabs options={tabs} value={tab} onChange={setTab} />
      </View>
      <QueryList
        key={tab}
        query={tab === 'open' ? openQuery : pastQuery}
        renderItem={(order) => <OrderCard order={order} onCancel={setOrderToCancel} />}
        ItemSeparatorComponent={Divider}
        initialNumToRender={5}
        emptyState={
          <EmptyState icon="clipboard-text-outline" {...EMPTY_TEXTS[tab]} action={discoverAction} />
        }
      />
      {orderToCancel && (
        <CancelOrderDialog order={orderToCancel} onClose={() => setOrderToCancel(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ tabs: { paddingHorizontal: GUTTER } });
