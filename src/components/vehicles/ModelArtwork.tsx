import type { Vehicle } from '../../services/api/generated';
import { CarArtwork, getModelPaint } from '../artwork';

export type ModelAppearance = Pick<Vehicle, 'model' | 'bodyType'>;

/** A model's artwork, in the same paint on every screen. */
export function ModelArtwork({
  car,
  hasBackdrop,
}: {
  car: ModelAppearance;
  hasBackdrop?: boolean;
}) {
  return (
    <CarArtwork
      bodyType={car.bodyType}
      paint={getModelPaint(car.model)}
      hasBackdrop={hasBackdrop}
    />
  );
}
