import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { useAction } from '@/components/hooks/useAction';
import { ListRow } from '@/components/ListRow';
import { Note } from '@/components/Note';
import { Screen } from '@/components/Screen';
import { SummaryCard } from '@/components/SummaryCard';
import { Text } from '@/components/Text';
import { t } from '@/infrastructure/localization/translate';

import { usePurchase } from './usePurchase';

const BENEFITS = [
  { key: 'together', icon: 'receipt-text-outline' },
  { key: 'invitees', icon: 'account-multiple-outline' },
  { key: 'allHomes', icon: 'home-group' },
] as const;

function PurchaseComplete(): ReactElement {
  const navigation = useNavigation();
  const invite = useAction(() => navigation.dispatch(StackActions.replace('Invite')));
  return (
    <Screen>
      <EmptyState
        icon="check"
        title={t('sharing.paywall.owned.title')}
        message={t('sharing.paywall.owned.message')}
      >
        <Button
          icon="account-plus-outline"
          label={t('sharing.invite.action')}
          onPress={invite.run}
        />
      </EmptyState>
    </Screen>
  );
}

export function PaywallScreen(): ReactElement {
  const { state, product, reloadProduct, buy, restore } = usePurchase();
  if (state === 'owned') return <PurchaseComplete />;

  // A declined request is never reported, so a pending purchase can be requested again.
  const buyKey = state === 'pending' ? 'sharing.paywall.askAgain' : 'sharing.paywall.buy';
  const footer = (
    <>
      {product === 'failed' ? (
        <Button icon="refresh" label={t('common.tryAgain')} onPress={reloadProduct} />
      ) : (
        <Button
          label={
            product === 'loading'
              ? t('sharing.paywall.loading')
              : t(buyKey, { price: product.displayPrice })
          }
          variant={state === 'pending' ? 'secondary' : 'primary'}
          isBusy={product === 'loading' || buy.isBusy}
          isDisabled={restore.isBusy}
          onPress={buy.run}
        />
      )}
      <Button
        variant="plain"
        label={t('sharing.paywall.restore')}
        isBusy={restore.isBusy}
        isDisabled={buy.isBusy}
        onPress={restore.run}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      {state === 'pending' && (
        <Banner
          tone="info"
          icon="clock-outline"
          title={t('sharing.paywall.pending.title')}
          message={t('sharing.paywall.pending.message')}
        />
      )}
      {product === 'failed' && (
        <Banner
          title={t('sharing.paywall.unreachable.title')}
          message={t('sharing.paywall.unreachable.message')}
        />
      )}
      <SummaryCard label={t('sharing.paywall.oneTime')} figure={t('sharing.paywall.product')}>
        <Text color="onSummary">{t('sharing.paywall.pitch')}</Text>
      </SummaryCard>
      <RowGroup>
        {BENEFITS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`sharing.paywall.benefit.${key}.title`)}
            subtitle={t(`sharing.paywall.benefit.${key}.text`)}
          />
        ))}
      </RowGroup>
      <Note>{t('sharing.paywall.note')}</Note>
    </Screen>
  );
}
