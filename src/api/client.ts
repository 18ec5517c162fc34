import { create, isAxiosError } from "axios";

import type { components } from "@/api/schema.gen";

export type Schemas = components["schemas"];

export const REQUEST_TIMEOUT_MS = 10_000;

/** The client for the Leadline server only: it carries the session token. startApplication sets its address. */
export const apiClient = create({ timeout: REQUEST_TIMEOUT_MS });

export function formatBearer(token: string): string {
  return `Bearer ${token}`;
}

export type ApiFailure =
  /** No reply: no connection, a timeout or a cancelled request. */
  { kind: "unreachable" } | { kind: "refused"; status: number; code?: string; field?: string };

/** Classifies the rejection of a request. Any other error is rethrown, so that a bug is not reported as "offline". */
export function getApiFailure(error: unknown): ApiFailure {
  if (!isAxiosError<Partial<Schemas["Error"]> | undefined>(error)) throw error;
  if (!error.response) return { kind: "unreachable" };
  const { status, data } = error.response;
  return { kind: "refused", status, code: data?.code, field: data?.field };
}
