export { RootLayout as default } from "@/shell/RootLayout";

/** A deep link opens its screen above the chart. */
export const unstable_settings = { anchor: "index" };
