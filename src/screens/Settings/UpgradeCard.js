import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { Card, RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SPACING } from '../../constants/tokens';
import { useProduct, usePurchase, useRestorePurchase } from '../../hooks/usePurchase';

function FailureNotice({ mutation, message }) {
  const { t } = useTranslation();
  if (!mutation.isError && mutation.data !== 'error') return null;
  return (
    <Notice
      tone="error"
      message={message}
      action={{ label: t('common.retry'), onPress: () => mutation.mutate() }}
    />
  );
}

function PurchaseButton({ purchaseMutation }) {
  const { t } = useTranslation();
  const { data: product, isFetching, refetch } = useProduct();
  if (isFetching) return <AppButton variant="tonal" label={t('upgrade.loading')} isLoading />;
  if (product?.status !== 'ok') {
    return (
      <Notice
        tone="primary"
        message={t('upgrade.unavailable')}
        action={{ label: t('common.retry'), onPress: () => refetch() }}
      />
    );
  }
  const { isPending, mutate } = purchaseMutation;
  return (
    <AppButton
      variant="contained"
      label={isPending ? t('upgrade.purchasing') : t('upgrade.purchase', { price: product.price })}
      isLoading={isPending}
      onPress={() => mutate()}
    />
  );
}

export function UpgradeCard({ isPurchased }) {
  const { t } = useTranslation();
  const purchaseMutation = usePurchase();
  const restoreMutation = useRestorePurchase();

  if (isPurchased) {
    return (
      <RowCard title={t('upgrade.title')}>
        <ListRow
          icon="check-decagram"
          iconColor="secondary"
          title={t('upgrade.purchased')}
          description={t('upgrade.thanks')}
        />
      </RowCard>
    );
  }

  return (
    <Card title={t('upgrade.title')} gap={SPACING.sm}>
      <AppText>{t('upgrade.description')}</AppText>
      <PurchaseButton purchaseMutation={purchaseMutation} />
      <FailureNotice mutation={purchaseMutation} message={t('upgrade.purchaseFailed')} />
      <AppButton
        label={t('upgrade.restore')}
        isLoading={restoreMutation.isPending}
        onPress={() => restoreMutation.mutate()}
      />
      <FailureNotice mutation={restoreMutation} message={t('upgrade.restoreFailed')} />
    </Card>
  );
}
