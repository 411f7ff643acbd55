import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { Card, RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SPACING } from '../../constants/tokens';
import { useProduct, usePurchase, useRestorePurchase } from '../../hooks/usePurchase';

/** Reports the latest of the two billing requests if it failed. */
function FailureNotice({ purchaseMutation, restoreMutation }) {
  const { t } = useTranslation();
  const isPurchase = purchaseMutation.submittedAt > restoreMutation.submittedAt;
  const { data: status, isError, mutate } = isPurchase ? purchaseMutation : restoreMutation;
  // `Billing` reports its errors as a status, so a rejection is a failure to store the unlock.
  if (isError)
    return (
      <Notice
        tone="error"
        message={t('upgrade.notSaved')}
        onRetry={() => restoreMutation.mutate()}
      />
    );
  if (status !== 'error') return null;
  return (
    <Notice
      tone="error"
      message={t(isPurchase ? 'upgrade.purchaseFailed' : 'upgrade.restoreFailed')}
      onRetry={() => mutate()}
    />
  );
}

function PurchaseButton({ purchaseMutation, disabled }) {
  const { t } = useTranslation();
  const { data: product, isFetching, refetch } = useProduct();
  if (isFetching) return <AppButton variant="tonal" label={t('upgrade.loading')} isLoading />;
  if (product?.status !== 'ok') {
    return <Notice tone="primary" message={t('upgrade.unavailable')} onRetry={() => refetch()} />;
  }
  const { isPending, mutate } = purchaseMutation;
  return (
    <AppButton
      variant="contained"
      label={isPending ? t('upgrade.purchasing') : t('upgrade.purchase', { price: product.price })}
      isLoading={isPending}
      disabled={disabled}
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
    <Card title={t('upgrade.title')} gap={SPACING.sm} style={styles.card}>
      <AppText>{t('upgrade.description')}</AppText>
      <PurchaseButton purchaseMutation={purchaseMutation} disabled={restoreMutation.isPending} />
      <FailureNotice purchaseMutation={purchaseMutation} restoreMutation={restoreMutation} />
      <AppButton
        label={t('upgrade.restore')}
        isLoading={restoreMutation.isPending}
        disabled={purchaseMutation.isPending}
        onPress={() => restoreMutation.mutate()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.xs },
});
