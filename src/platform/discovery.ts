export type Discovery = object;

export function createNativeDiscovery(): Discovery {
  return {};
}
