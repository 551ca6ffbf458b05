export { CarArtwork } from './CarArtwork';
export { CAR_ARTWORK_ASPECT_RATIO } from './drawCar';
export { getModelPaint, type Paint } from './paints';
export type { BodyType } from './types';
