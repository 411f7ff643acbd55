import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { AppText, SecondaryText } from '../../components/AppText';
import { PressableCard } from '../../components/Card';
import { layoutStyles } from '../../components/layoutStyles';
import { Separator } from '../../components/Separator';
import { Tag } from '../../components/Tag';
import { ValueRow } from '../../components/ValueRow';
import { MAX_FIXED_FONT_SCALE, SPACING } from '../../constants/tokens';
import { findUpcomingRate } from '../../domain/rateHistory';
import { getPremiumPercents, getRate } from '../../domain/rates';
import { formatDate, formatMonthDay } from '../../formatters/date';
import { formatPaySchedule, formatRate } from '../../formatters/workplace';
import { formatYen } from '../../formatters/yen';
import { useToday } from '../../hooks/useClock';

function listTags(workplace, rate, t) {
  if (workplace.archived)
    return [{ tone: 'neutral', icon: 'archive-outline', label: t('workplace.archived') }];
  const { nightPercent, overtimePercent, holidayPercent } = getPremiumPercents(rate);
  return [
    { tone: 'night', premium: 'night', percent: nightPercent },
    { tone: 'tertiary', premium: 'overtime', percent: overtimePercent },
    { tone: 'error', premium: 'holiday', percent: holidayPercent },
  ]
    .filter(({ percent }) => percent > 0)
    .map(({ tone, premium, percent }) => ({
      tone,
      label: t(`workplace.premiumTags.${premium}`, { percent }),
    }));
}

function WorkplaceAvatar({ workplace }) {
  const [initial] = workplace.name;
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: workplace.color }]}>
      <AppText variant="headlineSmall" color="onHero" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

export function WorkplaceCard({ workplace, nextPayday }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const rate = getRate(workplace, today);
  const upcomingRate = findUpcomingRate(workplace, today);
  const tags = listTags(workplace, rate, t);

  return (
    <PressableCard
      onPress={() => navigation.navigate('WorkplaceEditor', { workplaceId: workplace.id })}
    >
      <View style={styles.header}>
        <WorkplaceAvatar workplace={workplace} />
        <View style={layoutStyles.fill}>
          <AppText variant="titleMedium">{workplace.name}</AppText>
          <SecondaryText>{formatRate(rate, t)}</SecondaryText>
          {upcomingRate && (
            <SecondaryText color="secondary">
              {t('rate.upcoming', {
                date: formatMonthDay(upcomingRate.startDate, t, today),
                rate: formatRate(upcomingRate.rate, t),
              })}
            </SecondaryText>
          )}
        </View>
        <AppIcon name="chevron-right" />
      </View>
      {tags.length > 0 && (
        <View style={styles.tags}>
          {tags.map((tag) => (
            <Tag key={tag.tone} {...tag} />
          ))}
        </View>
      )}
      <Separator />
      <View style={styles.schedule}>
        <SecondaryText>{formatPaySchedule(workplace, t)}</SecondaryText>
        {nextPayday && (
          <ValueRow
            label={t('workplace.nextPayday', {
              date: formatDate(nextPayday.paymentDate, t, today),
            })}
            value={formatYen(nextPayday.totals.total)}
            valueVariant="labelLarge"
            valueColor="secondary"
          />
        )}
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  avatar: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
  },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  schedule: { gap: 2 },
});
