import { proxy, useSnapshot } from "valtio";

import { apiClient, getApiFailure, type Schemas } from "@/api/client";

type Summary = Pick<Schemas["ChartSummary"], "packId" | "isSample" | "initialView">;

/** The server's last description of its chart pack. */
export const chartSummaryState = proxy<{ summary: Summary | null }>({ summary: null });

export function useChartSummary() {
  return useSnapshot(chartSummaryState).summary;
}

/** Returns false when the server gave no summary; the stored one then stays. */
export async function refreshChartSummary(): Promise<boolean> {
  try {
    const { packId, isSample, initialView } = (await apiClient.get<Schemas["ChartSummary"]>("/charts")).data;
    chartSummaryState.summary = { packId, isSample, initialView };
    return true;
  } catch (error) {
    getApiFailure(error);
    return false;
  }
}
