import { skipToken } from '@reduxjs/toolkit/query';
import CarFront from 'lucide-react-native/icons/car-front';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { StaleContent } from '../../components/charts/StaleContent';
import { CompareSheet } from '../../components/trends/CompareSheet';
import { MetricSwitch } from '../../components/trends/MetricSwitch';
import { ModelChart } from '../../components/trends/ModelChart';
import { ModelRecords } from '../../components/trends/ModelRecords';
import { ModelTrendSkeleton } from '../../components/trends/TrendSkeletons';
import {
  Button,
  Column,
  FailureNotice,
  ListGroup,
  ListRow,
  QueryView,
  Screen,
} from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useOpenBuyTab } from '../../hooks/useOpenBuyTab';
import { useAppSelector } from '../../hooks/useStore';
import type { RootScreenProps } from '../../navigation/types';
import { useGetModelTrendQuery } from '../../services/api/generated';
import { keepPreviousData } from '../../services/api/keepPreviousData';

export function ModelTrendScreen({
  navigation,
  route,
}: RootScreenProps<'ModelTrend'>) {
  const { model } = route.params;
  const { t } = useTranslation();
  const openBuyTab = useOpenBuyTab();
  const { localize } = useFormat();
  const { month, metric } = useAppSelector(state => state.trends);
  const [comparedModel, setComparedModel] = useState<string | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const query = keepPreviousData(
    useGetModelTrendQuery({ model, month, metric }),
  );
  const comparedQuery = keepPreviousData(
    useGetModelTrendQuery(
      comparedModel ? { model: comparedModel, month, metric } : skipToken,
    ),
  );
  // The two responses arrive separately, and one chart must not mix metrics.
  const comparedTrend =
    comparedQuery.currentData?.model === comparedModel &&
    comparedQuery.currentData.metric === query.currentData?.metric
      ? comparedQuery.currentData
      : null;

  return (
    <Screen
      title={query.data ? localize(query.data.name) : t('trends.title')}
      onRefresh={query.refetch}
      footer={
        query.data && (
          <Button
            label={t('trends.model.priceMyCar')}
            onPress={() => navigation.navigate('ManualEstimate', { model })}
          />
        )
      }
    >
      <Column gap="sm" style={styles.content}>
        <MetricSwitch />
        <QueryView query={query} skeleton={<ModelTrendSkeleton />}>
          {trend => (
            <StaleContent isStale={query.isStale}>
              <ModelChart
                series={comparedTrend ? [trend, comparedTrend] : [trend]}
              />
              {comparedModel !== null && !comparedTrend && (
                <FailureNotice
                  error={comparedQuery.error}
                  onRetry={comparedQuery.refetch}
                />
              )}
              {comparedModel === null ? (
                <Button
                  variant="secondary"
                  isCompact
                  icon={Plus}
                  label={t('trends.model.compare')}
                  onPress={() => setIsSheetVisible(true)}
                />
              ) : (
                <Button
                  variant="secondary"
                  isCompact
                  icon={X}
                  label={t('trends.model.stopComparing')}
                  isBusy={comparedQuery.isStale}
                  onPress={() => setComparedModel(null)}
                />
              )}
              <Column style={styles.details}>
                {!comparedTrend && <ModelRecords trend={trend} />}
                <ListGroup>
                  <ListRow
                    icon={ChartSpline}
                    tone="accent"
                    title={t('marketPrice.linkLabel')}
                    onPress={() =>
                      navigation.navigate('MarketPrice', { model: trend.model })
                    }
                  />
                  <ListRow
                    icon={CarFront}
                    tone="accent"
                    title={t('listings.seeModel', {
                      model: localize(trend.name),
                    })}
                    onPress={() => openBuyTab({ model: trend.model })}
                  />
                </ListGroup>
              </Column>
            </StaleContent>
          )}
        </QueryView>
      </Column>
      <CompareSheet
        isVisible={isSheetVisible}
        excludedModel={model}
        selectedModel={comparedModel}
        onSelect={setComparedModel}
        onClose={() => setIsSheetVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The metric switch has the same position as on Trends.
  content: { flexGrow: 1, marginTop: -spacing.sm },
  details: { marginTop: spacing.md },
});
