import { isAxiosError } from "axios";

import { getApiFailure } from "@/api/client";
import { countCharacters } from "@/records/names";
import { SAVE_ERROR_MESSAGE } from "@/ui/toast";

export const MIN_PASSWORD_LENGTH = 8;

const INVALID_EMAIL_MESSAGE = "Enter an e-mail address like name@example.com";
const LONG_PASSWORD_MESSAGE = "That password is too long. Use a shorter one.";

const MESSAGES_BY_CAUSE: Partial<Record<string, string>> = {
  email: INVALID_EMAIL_MESSAGE,
  password: LONG_PASSWORD_MESSAGE,
  newPassword: LONG_PASSWORD_MESSAGE,
  wrong_password: "That password doesn’t match. Try again, or sign in by e-mail.",
  wrong_code: "That code doesn’t match. Use the one in the newest e-mail.",
  code_expired: "That code has expired or was already used. Send a new one.",
  rate_limited: "Too many tries. Wait 15 minutes, then try again.",
  mail_unavailable: "We couldn’t send the e-mail. Check the address, or try again in a few minutes.",
  unauthenticated: "Sign in again to do this.",
};

/** `field` names the input at fault, as the API does. */
export type AccountError = { message: string; field?: string; code?: string };

export function describeAccountError(error: unknown): AccountError {
  if (!isAxiosError(error)) {
    console.warn(error);
    return { message: SAVE_ERROR_MESSAGE };
  }
  const failure = getApiFailure(error);
  if (failure.kind === "unreachable") return { message: "Can’t reach Leadline. Check your signal and try again." };
  const { field, code } = failure;
  const message = MESSAGES_BY_CAUSE[field ?? code ?? ""] ?? "Leadline is having trouble. Try again in a few minutes.";
  return { message, field, code };
}

export function getEmailError(email: string): string | undefined {
  return /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(email.trim()) ? undefined : INVALID_EMAIL_MESSAGE;
}

export function getPasswordError(password: string): string | undefined {
  return countCharacters(password.normalize()) < MIN_PASSWORD_LENGTH
    ? `Use at least ${MIN_PASSWORD_LENGTH} characters`
    : undefined;
}
