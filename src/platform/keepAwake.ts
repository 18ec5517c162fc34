export type KeepAwake = object;

export function createNativeKeepAwake(): KeepAwake {
  return {};
}
