import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { ManualEstimateParams } from '../navigation/types';
import { applyFieldErrors } from '../services/api/applyFieldErrors';
import {
  useEstimateManuallyMutation,
  type Catalog,
  type EstimateManuallyApiArg,
} from '../services/api/generated';
import { useCarSelection } from './useCarSelection';
import { useRequireSignIn } from './useRequireSignIn';

export function useManualEstimateForm(
  catalog: Catalog | undefined,
  params: ManualEstimateParams,
) {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const selection = useCarSelection(catalog, params);
  const [estimateManually, { isLoading, error }] =
    useEstimateManuallyMutation();
  const [isTrimSheetOpen, setIsTrimSheetOpen] = useState(false);
  const form = useForm({
    defaultValues: { mileage: params.mileage ?? '', plate: params.plate ?? '' },
  });

  async function requestEstimate(body: EstimateManuallyApiArg['body']) {
    const result = await estimateManually({ body });
    if (!result.data) {
      applyFieldErrors(form, result.error);
    } else if (navigation.isFocused()) {
      form.reset(form.getValues());
      navigation.navigate('Estimate', { estimateId: result.data.id });
    }
  }

  function submitForm() {
    const { model, year, trim, options } = selection;
    Keyboard.dismiss();
    if (!model || !year || trim === undefined) {
      setIsTrimSheetOpen(true);
      return;
    }
    form.handleSubmit(({ mileage, plate }) =>
      requireSignIn(() =>
        requestEstimate({
          model: model.model,
          year,
          trimId: trim?.trimId,
          mileage,
          options,
          plate: plate.trim() || undefined,
        }),
      ),
    )();
  }

  return {
    selection,
    control: form.control,
    isDirty: form.formState.isDirty,
    isTrimSheetOpen,
    setIsTrimSheetOpen,
    submitForm,
    isLoading,
    error,
  };
}

export type ManualEstimateForm = ReturnType<typeof useManualEstimateForm>;
