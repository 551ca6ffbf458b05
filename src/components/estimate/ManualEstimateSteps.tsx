import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import type { ManualEstimateForm } from '../../hooks/useManualEstimateForm';
import type { Catalog, CatalogModel } from '../../services/api/generated';
import {
  Card,
  Chip,
  ChipGroup,
  Column,
  QueryView,
  Row,
  Skeleton,
  Text,
} from '../ui';
import { ModelArtwork } from '../vehicles/ModelArtwork';
import { CarDetailFields } from './CarDetailFields';
import { ModelPicker } from './ModelPicker';

const FIELDS_SKELETON = (
  <>
    <Skeleton height={76} />
    <Skeleton height={76} />
    <Skeleton height={140} />
  </>
);

function ChosenModelCard({
  model,
  onPress,
}: {
  model: CatalogModel;
  onPress(): void;
}) {
  const { t } = useTranslation();
  const { localize } = useFormat();
  return (
    <Card isLarge onPress={onPress}>
      <Row>
        <Column isFlexible gap="xs">
          <Text variant="title">{localize(model.name)}</Text>
          <Text variant="label" color="accent">
            {t('estimate.manual.change')}
          </Text>
        </Column>
        <View style={styles.artwork}>
          <ModelArtwork car={model} />
        </View>
      </Row>
    </Card>
  );
}

export function ManualEstimateSteps({
  catalog,
  form,
}: {
  catalog: Catalog;
  form: ManualEstimateForm;
}) {
  const { t } = useTranslation();
  const { model, year, trimsQuery, chooseModel, chooseYear } = form.selection;
  if (!model) {
    return <ModelPicker catalog={catalog} onChoose={chooseModel} />;
  }
  return (
    <>
      <ChosenModelCard model={model} onPress={() => chooseModel()} />
      <Column gap="xs" role="radiogroup" aria-label={t('estimate.manual.year')}>
        <Text variant="label" color="textSecondary">
          {t('estimate.manual.year')}
        </Text>
        <ChipGroup>
          {model.years.map(entry => (
            <Chip
              key={entry}
              label={String(entry)}
              isSelected={entry === year}
              onPress={() => chooseYear(entry)}
            />
          ))}
        </ChipGroup>
      </Column>
      {year !== undefined && (
        <QueryView query={trimsQuery} skeleton={FIELDS_SKELETON}>
          {({ trims }) => (
            <CarDetailFields
              form={form}
              trims={trims}
              optionNames={catalog.options}
            />
          )}
        </QueryView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  artwork: { width: '54%' },
});
