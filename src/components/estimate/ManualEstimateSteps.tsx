import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import type { ManualEstimateForm } from '../../hooks/useManualEstimateForm';
import type { Catalog, CatalogModel } from '../../services/api/generated';
import {
  Card,
  Column,
  FieldSkeleton,
  QueryView,
  Row,
  Skeleton,
  Text,
} from '../ui';
import { ModelArtwork } from '../vehicles/ModelArtwork';
import { CarDetailFields } from './CarDetailFields';
import { ModelPicker } from './ModelPicker';
import { YearPicker } from './YearPicker';

const FIELDS_SKELETON = (
  <Column gap="section">
    <FieldSkeleton />
    <FieldSkeleton />
    <Row>
      {[84, 112, 72].map(width => (
        <Skeleton key={width} height={36} width={width} radius="full" />
      ))}
    </Row>
  </Column>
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
  const { model, year, trimsQuery, chooseModel, chooseYear } = form.selection;
  if (!model) {
    return <ModelPicker catalog={catalog} onChoose={chooseModel} />;
  }
  return (
    <>
      <ChosenModelCard model={model} onPress={() => chooseModel()} />
      <YearPicker years={model.years} value={year} onChange={chooseYear} />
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
