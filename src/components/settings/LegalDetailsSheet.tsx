import { useTranslation } from 'react-i18next';

import { FormSheet } from '../form';
import LegalDetailsFields from './LegalDetailsFields';
import { useLegalDetailsForm } from './useLegalDetailsForm';

type Props = { visible: boolean; onClose: () => void; onSaved: () => void };

/** Lets an owner complete the legal details without leaving the action that needs them. */
export default function LegalDetailsSheet({ visible, onClose, onSaved }: Props) {
  const { t } = useTranslation();
  const { form, saveLegalDetails } = useLegalDetailsForm();

  return (
    <FormSheet
      visible={visible}
      onClose={onClose}
      form={form}
      title={t('settings.legal.title')}
      submitLabel={t('common.actions.save')}
      onSubmit={(values) => saveLegalDetails(values).then(onSaved)}
    >
      <LegalDetailsFields control={form.control} />
    </FormSheet>
  );
}
