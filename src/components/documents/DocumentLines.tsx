import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Line, Totals } from '../../api/documents';
import { AppText, Button, Card, RowGroup, SectionHeader } from '../ui';
import LineRow from './LineRow';
import TotalsCard from './TotalsCard';

const COLLAPSED_LINE_COUNT = 8;

type Props = { document: Totals & { lines: Line[]; notes: string | null } };

/** The lines, totals and notes of a saved quotation or invoice. */
export default function DocumentLines({ document }: Props) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const lines = isExpanded ? document.lines : document.lines.slice(0, COLLAPSED_LINE_COUNT);

  return (
    <>
      <SectionHeader title={t('finance.lines.title')} />
      <RowGroup>
        {lines.map((line, index) => (
          <LineRow
            key={index}
            line={line}
            netAmount={line.netAmount}
            exemptionText={line.exemptionText}
          />
        ))}
        {lines.length < document.lines.length && (
          <Button
            variant="text"
            label={t('finance.lines.show_all', { total: document.lines.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
      <TotalsCard totals={document} />
      {document.notes ? (
        <Card>
          <AppText variant="label" color="textSecondary">
            {t('finance.form.notes')}
          </AppText>
          <AppText>{document.notes}</AppText>
        </Card>
      ) : null}
    </>
  );
}
