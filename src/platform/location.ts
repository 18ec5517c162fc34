export type LocationService = object;

export function createNativeLocation(): LocationService {
  return {};
}
