import { z } from 'zod/v3';
import { calendarDateSchema, idSchema, incomeSchema } from './fields';

export const payslipSchema = z
  .object({
    id: idSchema,
    workplaceId: idSchema,
    startDate: calendarDateSchema,
    endDate: calendarDateSchema,
    paymentDate: calendarDateSchema,
    totalAmount: incomeSchema,
    transportAmount: incomeSchema,
  })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    message: 'dateOrder',
  })
  .refine(({ totalAmount, transportAmount }) => transportAmount <= totalAmount, {
    path: ['transportAmount'],
    message: 'transportAboveTotal',
  });

export const PAYSLIP_FIELDS = Object.keys(payslipSchema.sourceType().shape);
