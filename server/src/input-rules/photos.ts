export const MAXIMUM_PHOTO_COUNT = 10;
