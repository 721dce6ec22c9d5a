import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useUpdateWorkspace } from '../../api/accounts';
import { useWorkspace } from '../../hooks/useSession';
import { optionalText, optionalVatNumber, requiredText } from '../form';
import { useToast } from '../ui';

function createLegalDetailsSchema(country: string) {
  return z.object({
    legalName: requiredText(120),
    vatNumber: optionalVatNumber(country),
    crNumber: optionalText(30),
    buildingNumber: optionalText(20),
    street: optionalText(200),
    district: optionalText(100),
    city: optionalText(100),
    postalCode: optionalText(20),
  });
}

type LegalDetails = z.output<ReturnType<typeof createLegalDetailsSchema>>;

/** The form and the save action that the Legal details screen and sheet share. */
export function useLegalDetailsForm() {
  const { t } = useTranslation();
  const showToast = useToast();
  const workspace = useWorkspace();
  const updateWorkspace = useUpdateWorkspace();
  const form = useForm({
    resolver: zodResolver(createLegalDetailsSchema(workspace.country)),
    values: {
      legalName: workspace.legalName ?? '',
      vatNumber: workspace.vatNumber ?? '',
      crNumber: workspace.crNumber ?? '',
      buildingNumber: workspace.buildingNumber ?? '',
      street: workspace.street ?? '',
      district: workspace.district ?? '',
      city: workspace.city ?? '',
      postalCode: workspace.postalCode ?? '',
    },
  });

  async function saveLegalDetails(values: LegalDetails): Promise<void> {
    await updateWorkspace.mutateAsync(values);
    showToast(t('settings.legal.saved'), 'success');
  }

  return { form, saveLegalDetails };
}
