import type { Coordinates } from '../../src/services/device/types';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Camera extends Coordinates {
  pixelsPerDegree: number;
}

const MAXIMUM_PIXELS_PER_DEGREE = 12_000;
/** The length of a degree of longitude relative to one of latitude, at Korea's latitude. */
const LONGITUDE_SCALE = 0.8;
const FRAME_PADDING_PX = 52;
const EDGE_MARGIN_PX = 12;
const SEOUL_CITY_HALL = { lat: 37.5663, lng: 126.9779 };

export function frameMarkers(markers: Coordinates[], size: Size): Camera {
  const positions = markers.length > 0 ? markers : [SEOUL_CITY_HALL];
  const latitudes = positions.map(position => position.lat);
  const longitudes = positions.map(position => position.lng);
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
  const [west, east] = [Math.min(...longitudes), Math.max(...longitudes)];
  const getInnerLength = (length: number) =>
    Math.max(1, length - 2 * FRAME_PADDING_PX);
  return {
    lat: (south + north) / 2,
    lng: (west + east) / 2,
    pixelsPerDegree: Math.min(
      MAXIMUM_PIXELS_PER_DEGREE,
      getInnerLength(size.height) / (north - south),
      getInnerLength(size.width) / ((east - west) * LONGITUDE_SCALE),
    ),
  };
}

/** Returns the offset of `position` from the centre of the view, in pixels. */
export function projectCoordinates(
  position: Coordinates,
  camera: Camera,
): Point {
  return {
    x: (position.lng - camera.lng) * LONGITUDE_SCALE * camera.pixelsPerDegree,
    y: (camera.lat - position.lat) * camera.pixelsPerDegree,
  };
}

export function unprojectPoint({ x, y }: Point, camera: Camera): Coordinates {
  return {
    lat: camera.lat - y / camera.pixelsPerDegree,
    lng: camera.lng + x / (LONGITUDE_SCALE * camera.pixelsPerDegree),
  };
}

export function isInView(
  position: Coordinates,
  camera: Camera,
  size: Size,
): boolean {
  const { x, y } = projectCoordinates(position, camera);
  return (
    Math.abs(x) < size.width / 2 - EDGE_MARGIN_PX &&
    Math.abs(y) < size.height / 2 - EDGE_MARGIN_PX
  );
}
