import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { trendSelectionChanged } from '../../store/trendsSlice';
import { SegmentedControl } from '../ui';

const METRICS = ['views', 'sales'] as const;

export function MetricSwitch() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <SegmentedControl
      label={t('trends.metricLabel')}
      options={METRICS.map(metric => ({
        value: metric,
        label: t(`trends.${metric}.name`),
      }))}
      value={useAppSelector(state => state.trends.metric)}
      onChange={metric => dispatch(trendSelectionChanged({ metric }))}
    />
  );
}
