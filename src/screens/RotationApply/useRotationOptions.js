import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseNumberInput } from '../../domain/numberInput';
import { getEndOfMonthSpan, resolveRotationRange } from '../../domain/rotationRange';
import { formatDate } from '../../formatters/date';
import { useToday } from '../../hooks/useClock';

const DEFAULT_DAY_COUNT = 28;

/**
 * Holds the screen's `options` and derives the `request` of `planRotation` from them.
 * While the options are invalid, `request.range` is undefined and `errorMessage` says why.
 */
export function useRotationOptions(initialOptions, rotations) {
  const { t } = useTranslation();
  const today = useToday();
  const [enteredOptions, setEnteredOptions] = useState({
    lengthMode: 'cycleCount',
    // A `monthCount` keeps the end date relative to the start; picking an end date clears it.
    monthCount: 1,
    workplaceId: null,
    conflictPolicy: 'skip',
    removesOtherShifts: false,
    ...initialOptions,
  });

  const { rotationId, startDate, monthCount, workplaceId, conflictPolicy, removesOtherShifts } =
    enteredOptions;
  const rotation = rotations.find(({ id }) => id === rotationId) ?? rotations[0];
  const options = {
    cycleCount: String(Math.ceil(DEFAULT_DAY_COUNT / rotation.days.length)),
    ...enteredOptions,
    endDate: monthCount ? getEndOfMonthSpan(startDate, monthCount) : enteredOptions.endDate,
  };
  const { range, errorCode, lastEndDate, maxCycleCount } = resolveRotationRange(rotation, {
    ...options,
    cycleCount: parseNumberInput(options.cycleCount),
  });

  return {
    options,
    updateOptions: (changedOptions) => setEnteredOptions({ ...enteredOptions, ...changedOptions }),
    request: { rotation, range, workplaceId, conflictPolicy, removesOtherShifts },
    errorMessage:
      errorCode &&
      t(`validation.${errorCode}`, {
        maxCycleCount,
        date: lastEndDate && formatDate(lastEndDate, t, today),
      }),
  };
}
