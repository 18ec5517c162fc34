export type Alarm = object;

export function createNativeAlarm(): Alarm {
  return {};
}
