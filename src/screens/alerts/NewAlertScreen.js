import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { alertFormSchema } from '../../../domain/alerts.js';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { DiscardPrompt } from '../../components/DiscardPrompt.js';
import { QueryView } from '../../components/QueryView.js';
import { Screen } from '../../components/Screen.js';
import { useToast } from '../../components/Toast.js';
import { useAssetQuery } from '../../hooks/useAssetQuery.js';
import { isRefusal } from '../../hooks/useIdempotentSubmit.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { ROUTES } from '../../navigation/routes.js';
import { useServices } from '../../services/services.js';
import { useCreateAlertMutation } from '../../store/api/alertsApi.js';
import { PermissionBanner } from '../inbox/PermissionBanner.js';
import { AlertFields } from './AlertFields.js';
import { AssetPicker, AssetPriceRow } from './AssetPicker.js';

async function requestPermissionOnce(notificationCenter) {
  const permission = await notificationCenter.getPermission();
  if (permission === 'undetermined') await notificationCenter.requestPermission();
}

function AlertForm({ navigation, symbol }) {
  const isOnline = useIsOnline();
  const showToast = useToast();
  const { notificationCenter, crashReporter } = useServices();
  const assetQuery = useAssetQuery(symbol);
  const [createAlert, { error }] = useCreateAlertMutation();
  const form = useForm({
    resolver: zodResolver(alertFormSchema),
    defaultValues: { symbol, kind: 'price_above', threshold: '' },
  });
  const { isSubmitting, dirtyFields } = form.formState;

  async function saveAlert(request) {
    const result = await createAlert(request);
    if (result.error) return;
    await requestPermissionOnce(notificationCenter).catch(crashReporter.captureError);
    showToast('Alert saved');
    navigation.popTo(ROUTES.alerts);
  }

  const footer = (
    <Button
      label={error && !isRefusal(error) ? 'Try again' : 'Save alert'}
      isLoading={isSubmitting}
      disabled={!isOnline}
      onPress={form.handleSubmit(saveAlert)}
    />
  );

  return (
    <Screen title="New alert" error={error} footer={footer}>
      <QueryView query={assetQuery}>
        {(asset) => <AssetPriceRow asset={asset} note="Last price" />}
      </QueryView>
      <AlertFields form={form} symbol={symbol} />
      <PermissionBanner canAsk={false} />
      <Banner
        icon="email-outline"
        message="Your phone shows alerts only while the app is open. When it's closed we email you, unless you turn that off."
        actions={[
          {
            label: 'Notification settings',
            onPress: () => navigation.navigate(ROUTES.notificationSettings),
          },
        ]}
      />
      <DiscardPrompt title="Discard this alert?" hasUnsavedInput={Boolean(dirtyFields.threshold)} />
    </Screen>
  );
}

export function NewAlertScreen({ navigation, route }) {
  const symbol = route.params?.symbol;
  return symbol ? (
    <AlertForm key={symbol} navigation={navigation} symbol={symbol} />
  ) : (
    <AssetPicker onSelect={(selectedSymbol) => navigation.setParams({ symbol: selectedSymbol })} />
  );
}
