import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { EditorScreen } from '../../components/form/EditorScreen';
import { YenField } from '../../components/form/NumberField';
import { SwitchField } from '../../components/form/SwitchField';
import { useRecordForm } from '../../components/form/useRecordForm';
import { parseNumberInput } from '../../domain/numberInput';
import { incomeSchema } from '../../domain/schemas/fields';
import { settingsSchema } from '../../domain/schemas/settings';
import { usePreferences, useSaveSettings } from '../../hooks/usePreferences';

const formSchema = settingsSchema
  .pick({ annualIncomeLimit: true, annualIncomeIncludesTransport: true })
  .extend({ otherIncome: incomeSchema });

function parseFormValues(values) {
  return {
    ...values,
    annualIncomeLimit: parseNumberInput(values.annualIncomeLimit, null),
    otherIncome: parseNumberInput(values.otherIncome, 0),
  };
}

/** Route parameter: the `year` whose other income is edited. */
export function YearSettingsScreen({ route }) {
  const { t } = useTranslation();
  const { year } = route.params;
  const { annualIncomeLimit, annualIncomeIncludesTransport, otherIncomeByYear } =
    usePreferences().settings;
  const saveMutation = useSaveSettings();
  const form = useRecordForm({
    schema: formSchema,
    toRecord: parseFormValues,
    defaultValues: {
      annualIncomeLimit: String(annualIncomeLimit ?? ''),
      annualIncomeIncludesTransport,
      otherIncome: String(otherIncomeByYear[year] || ''),
    },
  });

  function submitSettings({ otherIncome, ...limitSettings }) {
    saveMutation.mutate({
      ...limitSettings,
      otherIncomeByYear: { ...otherIncomeByYear, [year]: otherIncome },
    });
  }

  return (
    <EditorScreen
      title={t('yearSettings.title')}
      form={form}
      onSubmit={form.handleSubmit(submitSettings)}
      submitError={saveMutation.error}
      isComplete={saveMutation.isSuccess}
    >
      <Card title={t('yearSettings.limitTitle')}>
        <YenField
          name="annualIncomeLimit"
          label={t('yearSettings.limit')}
          helpText={t('yearSettings.limitHelp')}
        />
        <SwitchField
          name="annualIncomeIncludesTransport"
          icon="train"
          title={t('yearSettings.includesTransport')}
          description={t('yearSettings.includesTransportHelp')}
        />
      </Card>
      <Card title={t('year.otherIncome')}>
        <YenField
          name="otherIncome"
          label={t('yearSettings.otherIncome', { year })}
          helpText={t('yearSettings.otherIncomeHelp')}
        />
      </Card>
    </EditorScreen>
  );
}
