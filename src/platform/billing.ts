export type Billing = object;

export function createNativeBilling(): Billing {
  return {};
}
