import { proxy } from "valtio";

/** When the user accepted the first-run notice and NOAA's user agreement. */
export const noticeState = proxy<{ acceptedAt: string | null }>({ acceptedAt: null });
