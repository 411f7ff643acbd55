import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import { ColorBarRow } from '../../components/ColorBarRow';
import { layoutStyles } from '../../components/layoutStyles';
import { ListRow } from '../../components/ListRow';
import { Separator } from '../../components/Separator';
import { splitDate } from '../../domain/date';
import { formatDate, formatMonthName } from '../../formatters/date';
import { joinDetails } from '../../formatters/text';
import { formatWorkplaceNames } from '../../formatters/workplace';
import { formatYen } from '../../formatters/yen';

function MonthSection({ amount, paydays, includesTransport }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const accessory = (
    <>
      <AppText variant="titleSmall" style={layoutStyles.shrink}>
        {formatYen(amount)}
      </AppText>
      <AppIcon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
    </>
  );

  return (
    <>
      <ListRow
        title={formatMonthName(splitDate(paydays[0].paymentDate).month, t, 'long')}
        titleVariant="titleSmall"
        description={t('year.paydayCount', { count: paydays.length })}
        accessory={accessory}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        paydays.map((payday) => (
          <ColorBarRow
            key={payday.paymentDate}
            color={payday.workplaces[0].color}
            title={formatDate(payday.paymentDate, t)}
            value={formatYen(payday.amount)}
            valueColor="secondary"
            description={joinDetails(
              formatWorkplaceNames(payday.workplaces, t),
              t(payday.hasPayslip ? 'payslip.title' : 'payslip.estimate'),
              !includesTransport && t('year.transportExcluded'),
            )}
            onPress={() => navigation.navigate('Payday', { paymentDate: payday.paymentDate })}
            style={layoutStyles.fullCardWidth}
          >
            <AppIcon name="chevron-right" />
          </ColorBarRow>
        ))}
    </>
  );
}

export function MonthListCard({ months, includesTransport }) {
  return (
    <RowCard>
      {months.map(({ month, amount, paydays }, index) => (
        <Fragment key={month}>
          {index > 0 && <Separator />}
          <MonthSection amount={amount} paydays={paydays} includesTransport={includesTransport} />
        </Fragment>
      ))}
    </RowCard>
  );
}
