import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import type { MarketPriceParams } from '../../navigation/types';
import {
  useGetTrimsQuery,
  type CatalogModel,
  type Trim,
} from '../../services/api/generated';
import {
  AccentGlow,
  Card,
  Column,
  FailureNotice,
  PickerField,
  Row,
  Text,
} from '../ui';
import { ModelArtwork } from '../vehicles/ModelArtwork';

const ALL_TRIMS = 'all';
export const YEAR_FIELD_WIDTH = 116;

interface CarSelectorProps {
  car: CatalogModel;
  year: number;
  trimId: string | undefined;
  /** The trim being shown, which the year's list omits if it was not on sale then. Undefined while no price is shown. */
  pricedTrim: Trim | null | undefined;
  onChange(selection: MarketPriceParams): void;
  onPressModel(): void;
}

export function CarSelector({
  car,
  year,
  trimId,
  pricedTrim,
  onChange,
  onPressModel,
}: CarSelectorProps) {
  const { t } = useTranslation();
  const { localize } = useFormat();
  const { model } = car;
  const trimsQuery = useGetTrimsQuery({ model, year });
  const listedTrims = trimsQuery.currentData?.trims ?? [];
  const trims =
    pricedTrim && !listedTrims.some(trim => trim.trimId === pricedTrim.trimId)
      ? [...listedTrims, pricedTrim]
      : listedTrims;

  function formatTrim({ name, fuel, generation }: Trim) {
    const isAmbiguous =
      trims.filter(trim => localize(trim.name) === localize(name)).length > 1;
    return isAmbiguous
      ? `${localize(name)} · ${t(`estimate.manual.fuel.${fuel}`)} · ${generation}`
      : localize(name);
  }

  return (
    <>
      <Card
        isLarge
        aria-label={`${localize(car.name)}, ${t('marketPrice.changeModel')}`}
        onPress={onPressModel}
        style={styles.card}
      >
        <AccentGlow />
        <Column isFlexible gap="none">
          <Text variant="title">{localize(car.name)}</Text>
          <Row gap="xs">
            <Text variant="label" color="accent" style={styles.changeLabel}>
              {t('marketPrice.changeModel')}
            </Text>
            <ChevronDown size={16} color={colors.accent} />
          </Row>
        </Column>
        <View style={styles.artwork}>
          <ModelArtwork car={car} />
        </View>
      </Card>
      <Row align="flex-start">
        <View style={styles.year}>
          <PickerField
            label={t('marketPrice.year')}
            options={car.years.map(value => ({ value, label: String(value) }))}
            value={year}
            onChange={value => onChange({ model, year: value })}
          />
        </View>
        <Column isFlexible>
          <PickerField
            label={t('marketPrice.trim')}
            options={[
              { value: ALL_TRIMS, label: t('marketPrice.allTrims') },
              ...trims.map(trim => ({
                value: trim.trimId,
                label: formatTrim(trim),
              })),
            ]}
            value={
              trims.find(trim => trim.trimId === trimId)?.trimId ?? ALL_TRIMS
            }
            onChange={value =>
              onChange({
                model,
                year,
                trimId: value === ALL_TRIMS ? undefined : value,
              })
            }
          />
        </Column>
      </Row>
      {pricedTrim !== undefined && (
        <FailureNotice error={trimsQuery.error} onRetry={trimsQuery.refetch} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingRight: spacing.sm,
  },
  year: { width: YEAR_FIELD_WIDTH },
  changeLabel: { flexShrink: 1 },
  artwork: { width: '52%' },
});
