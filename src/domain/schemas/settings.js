import { z } from 'zod/v3';
import { createIntegerSchema, incomeSchema, timeSchema, timestampSchema } from './fields';

export const SHIFT_LEAD_MINUTES = [0, 30, 60, 120, 1440];
export const LOCALES = ['system', 'en', 'ja'];
export const THEME_NAMES = ['system', 'light', 'dark'];

export const settingsSchema = z.object({
  shiftLeadMin: z.number().refine((leadMin) => SHIFT_LEAD_MINUTES.includes(leadMin), 'required'),
  paydayReminder: z.boolean(),
  paydayReminderTime: timeSchema,
  locale: z.enum(LOCALES),
  adsRemoved: z.boolean(),
  lastBackupAt: timestampSchema.nullable().default(null),
  nightStart: timeSchema.default('22:00'),
  nightEnd: timeSchema.default('05:00'),
  theme: z.enum(THEME_NAMES).default('system'),
  firstDayOfWeek: createIntegerSchema(0, 1, 'required').default(0),
  annualIncomeLimit: incomeSchema.nullable().default(null),
  annualIncomeIncludesTransport: z.boolean().default(false),
  otherIncomeByYear: z.record(z.string().regex(/^\d{4}$/), incomeSchema).default({}),
});

export const DEFAULT_SETTINGS = settingsSchema.parse({
  shiftLeadMin: 60,
  paydayReminder: true,
  paydayReminderTime: '09:00',
  locale: 'system',
  adsRemoved: false,
});
