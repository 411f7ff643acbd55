import { useTranslation } from 'react-i18next';
import { DateInput } from '../../components/form/DateTimeField';
import { FieldContainer } from '../../components/form/FieldContainer';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TwoColumnGrid } from '../../components/TwoColumnGrid';
import { CycleCountInput } from './CycleCountInput';

const LENGTH_MODES = ['cycleCount', 'endDate'];
const SHORTCUT_MONTH_COUNTS = [1, 3, 6, 12];

export function LengthFields({ options, errorMessage, onChange }) {
  const { t } = useTranslation();
  const usesEndDate = options.lengthMode === 'endDate';
  return (
    <>
      <SegmentedControl
        options={LENGTH_MODES.map((value) => ({ value, label: t(`rotationApply.${value}`) }))}
        value={options.lengthMode}
        onChange={(lengthMode) => onChange({ lengthMode })}
      />
      <FieldContainer errorMessage={errorMessage}>
        <TwoColumnGrid minColumnWidth={136}>
          <DateInput
            label={t('rotationApply.startDate')}
            value={options.startDate}
            onChange={(startDate) => onChange({ startDate })}
          />
          {usesEndDate ? (
            <DateInput
              label={t('rotationApply.endDate')}
              value={options.endDate}
              onChange={(endDate) => onChange({ endDate, monthCount: null })}
            />
          ) : (
            <CycleCountInput
              value={options.cycleCount}
              hasError={Boolean(errorMessage)}
              onChange={(cycleCount) => onChange({ cycleCount })}
            />
          )}
        </TwoColumnGrid>
      </FieldContainer>
      <SegmentedControl
        options={SHORTCUT_MONTH_COUNTS.map((value) => ({
          value,
          label: t('rotationApply.monthsShort', { monthCount: value }),
          accessibilityLabel: t('rotationApply.months', { count: value }),
        }))}
        value={usesEndDate && options.monthCount}
        onChange={(monthCount) => onChange({ lengthMode: 'endDate', monthCount })}
      />
    </>
  );
}
