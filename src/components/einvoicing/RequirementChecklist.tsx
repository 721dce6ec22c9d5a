import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { EInvoicingSetup } from '../../api/einvoicing';
import { AppText, Card, Icon, ListRow, Row, RowGroup, SectionHeader } from '../ui';

type Props = { requirements: EInvoicingSetup['requirements'] };

export default function RequirementChecklist({ requirements }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openLegalDetails = () => navigation.navigate('LegalDetails');

  if (requirements.every(({ isMet }) => isMet)) {
    return (
      <RowGroup>
        <ListRow
          icon="check"
          tone="success"
          title={t('einvoicing.checklist.complete')}
          subtitle={t('einvoicing.checklist.complete_detail')}
          onPress={openLegalDetails}
        />
      </RowGroup>
    );
  }
  return (
    <>
      <SectionHeader title={t('einvoicing.checklist.title')} />
      <Card>
        {requirements.map(({ field, label, isMet }) => (
          <Row
            key={field}
            accessible
            aria-label={t(isMet ? 'einvoicing.checklist.met' : 'einvoicing.checklist.unmet', {
              label,
            })}
          >
            <Icon
              name={isMet ? 'check-circle' : 'circle-outline'}
              color={isMet ? 'success' : 'inputBorder'}
            />
            <AppText color={isMet ? 'textSecondary' : 'text'} style={styles.label}>
              {label}
            </AppText>
            {!isMet && (
              <AppText variant="label" color="warning">
                {t('einvoicing.checklist.needed')}
              </AppText>
            )}
          </Row>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
