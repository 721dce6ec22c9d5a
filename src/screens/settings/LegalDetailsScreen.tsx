import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../components/form';
import LegalDetailsFields from '../../components/settings/LegalDetailsFields';
import { useLegalDetailsForm } from '../../components/settings/useLegalDetailsForm';
import type { RootScreenProps } from '../../navigation/types';

export default function LegalDetailsScreen({ navigation }: RootScreenProps<'LegalDetails'>) {
  const { t } = useTranslation();
  const { form, saveLegalDetails } = useLegalDetailsForm();

  return (
    <FormScreen
      form={form}
      title={t('settings.legal.title')}
      submitLabel={t('common.actions.save')}
      onSubmit={(values) => saveLegalDetails(values).then(navigation.goBack)}
    >
      <LegalDetailsFields control={form.control} />
    </FormScreen>
  );
}
