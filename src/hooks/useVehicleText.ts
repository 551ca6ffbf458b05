import { useTranslation } from 'react-i18next';
import type { Vehicle } from '../services/api/generated';
import { useFormat } from './useFormat';

export function useVehicleText() {
  const { t } = useTranslation();
  const { localize, formatMileage } = useFormat();
  return {
    /** "2021 Grandeur" */
    formatName: ({ year, modelName }: Pick<Vehicle, 'year' | 'modelName'>) =>
      t('estimate.vehicleName', { year, model: localize(modelName) }),
    /** "Hybrid Premium · 48,200 km" */
    formatSpecs: ({ trimName, mileageKm }: Vehicle) =>
      [trimName && localize(trimName), formatMileage(mileageKm)]
        .filter(Boolean)
        .join(' · '),
  };
}
