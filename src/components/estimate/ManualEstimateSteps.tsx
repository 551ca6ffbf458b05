import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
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
  isExpanded,
  onPress,
}: {
  model: CatalogModel;
  /** Shows the artwork at full width, while the form below is short. */
  isExpanded: boolean;
  onPress(): void;
}) {
  const { t } = useTranslation();
  const { localize } = useFormat();
  const caption = (
    <>
      <Text variant="title">{localize(model.name)}</Text>
      <Text variant="label" color="accent">
        {t('estimate.manual.change')}
      </Text>
    </>
  );
  return isExpanded ? (
    <Card isLarge isFlush onPress={onPress}>
      <ModelArtwork car={model} hasBackdrop />
      <Row justify="space-between" canWrap style={styles.caption}>
        {caption}
      </Row>
    </Card>
  ) : (
    <Card isLarge onPress={onPress}>
      <Row>
        <Column isFlexible gap="xs">
          {caption}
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
      <ChosenModelCard
        model={model}
        isExpanded={year === undefined}
        onPress={() => chooseModel()}
      />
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
  caption: { padding: spacing.lg },
  artwork: { width: '54%' },
});
