import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import type { HistoryReport } from '../../services/api/generated';
import { FigureStrip } from '../charts/FigureStrip';
import { Card, Column, Notice } from '../ui';
import { OwnershipCard } from './OwnershipCard';
import { RecordTimeline } from './RecordTimeline';

export function ReportContent({ report }: { report: HistoryReport }) {
  const { t } = useTranslation();
  const { localize, formatMileage, formatPrice } = useFormat();
  const { maintenance, accidents, inspections } = report;
  const totalCostKrw = accidents.reduce((sum, { costKrw }) => sum + costKrw, 0);
  return (
    <>
      <Column>
        <OwnershipCard report={report} />
        <Card isFlush>
          <FigureStrip
            cells={(['accidents', 'maintenance', 'inspections'] as const).map(
              recordType => ({
                label: t(`history.${recordType}`),
                value: t('history.report.recordCount', {
                  total: report[recordType].length,
                }),
                color:
                  recordType === 'accidents' && accidents.length > 0
                    ? 'warning'
                    : 'text',
              }),
            )}
          />
        </Card>
      </Column>
      <RecordTimeline
        title={t('history.accidents')}
        detail={t('history.report.totalCost', {
          cost: formatPrice(totalCostKrw),
        })}
        records={accidents.map(({ date, costKrw, parts }) => ({
          date,
          title:
            parts.map(localize).join(' · ') || t('history.report.unknownParts'),
          figure: formatPrice(costKrw),
          color: 'warning',
        }))}
      />
      <RecordTimeline
        title={t('history.maintenance')}
        records={maintenance.map(({ date, km, work }) => ({
          date,
          title: localize(work),
          figure: formatMileage(km),
          color: 'accent',
        }))}
      />
      <RecordTimeline
        title={t('history.inspections')}
        records={inspections.map(({ date, result }) => ({
          date,
          title: t(`history.result.${result}`),
          color: result === 'pass' ? 'positive' : 'negative',
        }))}
      />
      <Notice tone="neutral" message={t('history.report.caveat')} />
    </>
  );
}
