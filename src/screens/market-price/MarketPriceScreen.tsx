import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { StaleContent } from '../../components/charts/StaleContent';
import { ModelGrid } from '../../components/estimate/ModelPicker';
import { CarSelector } from '../../components/market-price/CarSelector';
import {
  CarSelectorSkeleton,
  PriceBandSkeleton,
} from '../../components/market-price/MarketPriceSkeleton';
import { PriceBandReport } from '../../components/market-price/PriceBandReport';
import {
  Button,
  Column,
  EmptyState,
  QueryView,
  Row,
  Screen,
  Sheet,
  Skeleton,
} from '../../components/ui';
import { useFailureMessage } from '../../hooks/useFailureMessage';
import { useOpenBuyTab } from '../../hooks/useOpenBuyTab';
import type {
  MarketPriceParams,
  RootScreenProps,
} from '../../navigation/types';
import {
  useGetCatalogQuery,
  useGetMarketPriceQuery,
} from '../../services/api/generated';
import { keepPreviousData } from '../../services/api/keepPreviousData';
import { getRefusalCode } from '../../services/api/requestFailure';

export function MarketPriceScreen({
  navigation,
  route: { params = {} },
}: RootScreenProps<'MarketPrice'>) {
  const { t } = useTranslation();
  const openBuyTab = useOpenBuyTab();
  const getFailureMessage = useFailureMessage();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [mileageKm, setMileageKm] = useState<number>();
  const catalogQuery = useGetCatalogQuery();
  const query = keepPreviousData(useGetMarketPriceQuery(params));
  const marketPrice = query.isStale ? undefined : query.currentData;
  const isOutsideCatalog = getRefusalCode(query.error) === 'outside_catalog';

  // The selector follows the parameters at once, and stays usable when the request fails.
  const car =
    marketPrice?.car ??
    catalogQuery.data?.models.find(({ model }) => model === params.model);
  const year =
    marketPrice?.year ??
    car?.years.find(entry => entry === (params.year ?? query.data?.year)) ??
    car?.years[0];

  function changeSelection(selection: MarketPriceParams) {
    navigation.replaceParams(selection);
    setIsSheetVisible(false);
  }

  const footer = car && query.currentData && (
    <Row align="stretch">
      <Button
        variant="secondary"
        label={t('marketPrice.seeCars')}
        onPress={() => openBuyTab({ model: car.model, year })}
        style={styles.button}
      />
      <Button
        label={t('marketPrice.sell')}
        onPress={() =>
          navigation.navigate('ManualEstimate', {
            model: car.model,
            year,
            trimId: params.trimId,
          })
        }
        style={styles.button}
      />
    </Row>
  );
  return (
    <Screen
      title={t('marketPrice.title')}
      onRefresh={query.refetch}
      footer={footer}
    >
      <Column style={styles.content}>
        {car && year !== undefined && !isOutsideCatalog && (
          <CarSelector
            car={car}
            year={year}
            trimId={params.trimId}
            pricedTrim={marketPrice?.trim}
            onChange={changeSelection}
            onPressModel={() => setIsSheetVisible(true)}
          />
        )}
        {isOutsideCatalog ? (
          <EmptyState
            icon={SearchX}
            title={t('marketPrice.outsideCatalog')}
            detail={getFailureMessage(query.error)}
            action={{
              label: t('marketPrice.chooseModel'),
              onPress: () => setIsSheetVisible(true),
            }}
          />
        ) : (
          <QueryView
            query={query}
            skeleton={
              <>
                {!car && <CarSelectorSkeleton />}
                <PriceBandSkeleton />
              </>
            }
          >
            {shownPrice => (
              <StaleContent isStale={query.isStale}>
                <PriceBandReport
                  marketPrice={shownPrice}
                  mileageKm={mileageKm}
                  onChangeMileage={setMileageKm}
                />
              </StaleContent>
            )}
          </QueryView>
        )}
      </Column>
      <Sheet
        isVisible={isSheetVisible}
        title={t('marketPrice.chooseModel')}
        onClose={() => setIsSheetVisible(false)}
      >
        <QueryView query={catalogQuery} skeleton={<Skeleton height={320} />}>
          {catalog => (
            <ModelGrid
              catalog={catalog}
              initialBrand={car?.brand}
              onChoose={({ model }) => changeSelection({ model })}
            />
          )}
        </QueryView>
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  button: { flex: 1 },
});
