import { memo, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DateField } from '../../components/form/DateTimeField';
import {
  BreakField,
  TimeRangeFields,
  WorkplaceField,
} from '../../components/shiftForm/PresetFields';
import { TwoColumnGrid } from '../../components/TwoColumnGrid';
import { EstimateCard } from './Estimate';
import { PresetChips } from './PresetChips';
import { setShiftDate } from './setShiftDate';
import { ShiftOptionsCard } from './ShiftOptionsCard';

function ShiftDateField({ workplaces }) {
  const { t } = useTranslation();
  const form = useFormContext();
  return (
    <DateField
      name="date"
      label={t('shift.date')}
      onChange={(date) => setShiftDate(form, workplaces, date)}
    />
  );
}

/** Memoized, so that the state changes of a save do not render every field again. */
export const ShiftFields = memo(function ShiftFields({ workplaces, templates, recentShifts }) {
  const [focusRequest, setFocusRequest] = useState(null);
  return (
    <>
      <PresetChips templates={templates} recentShifts={recentShifts} workplaces={workplaces} />
      <Card>
        <WorkplaceField workplaces={workplaces} />
        <TwoColumnGrid>
          <ShiftDateField workplaces={workplaces} />
          <BreakField />
        </TwoColumnGrid>
        <TimeRangeFields />
      </Card>
      <ShiftOptionsCard workplaces={workplaces} focusRequest={focusRequest} />
      <EstimateCard
        workplaces={workplaces}
        onEditField={(fieldName) => setFocusRequest({ fieldName })}
      />
    </>
  );
});
