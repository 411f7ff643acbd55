import { useTranslation } from 'react-i18next';
import { Card } from '../Card';
import { TextField } from '../form/TextField';
import { ColorField } from './ColorField';
import { WageFields } from './WageFields';

export function BasicsCard({ title }) {
  const { t } = useTranslation();
  return (
    <Card title={title}>
      <TextField name="name" label={t('workplace.name')} autoCapitalize="words" />
      <ColorField />
      <WageFields />
    </Card>
  );
}
