import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ManualEstimateParams } from '../navigation/types';
import {
  useEstimateByPlateMutation,
  useRepeatEstimateMutation,
  type Estimate,
  type Vehicle,
} from '../services/api/generated';
import { getRefusalCode } from '../services/api/requestFailure';

const REASONS_BY_REFUSAL_CODE: Record<string, ManualEstimateParams['reason']> =
  {
    connected_car_not_linked: 'unlinked',
    connected_car_unavailable: 'linkUnavailable',
    plate_not_linked: 'otherCar',
    outside_catalog: 'notInCatalog',
  };

export function toManualEstimateParams(vehicle: Vehicle): ManualEstimateParams {
  return {
    plate: vehicle.plate ?? undefined,
    model: vehicle.model,
    year: vehicle.year,
    trimId: vehicle.trimId ?? undefined,
    mileage: String(vehicle.mileageKm),
    options: vehicle.options.join(),
  };
}

/** Requests an estimate and opens it. A refusal that the manual form can resolve opens that form. */
export function useEstimateRequest() {
  const navigation = useNavigation();
  const [estimateByPlate, plateRequest] = useEstimateByPlateMutation();
  const [repeatEstimate, repeatRequest] = useRepeatEstimateMutation();
  const [error, setError] = useState<unknown>();

  async function openResult(
    request: Promise<{ data?: Estimate; error?: unknown }>,
    manualParams: ManualEstimateParams,
  ) {
    setError(undefined);
    const result = await request;
    if (!navigation.isFocused()) {
      return;
    }
    const reason = REASONS_BY_REFUSAL_CODE[getRefusalCode(result.error) ?? ''];
    if (result.data) {
      navigation.navigate('Estimate', { estimateId: result.data.id });
    } else if (reason) {
      navigation.navigate('ManualEstimate', { ...manualParams, reason });
    } else {
      setError(result.error);
    }
  }

  return {
    error,
    isLoading: plateRequest.isLoading || repeatRequest.isLoading,
    pricePlate: (plate: string) =>
      openResult(estimateByPlate({ body: { plate } }), { plate }),
    repriceVehicle: (vehicle: Vehicle) =>
      openResult(
        repeatEstimate({ id: vehicle.id }),
        toManualEstimateParams(vehicle),
      ),
  };
}
