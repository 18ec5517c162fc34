import { useRef, useState } from "react";

import { type AccountError, describeAccountError } from "@/account/messages";

/** Runs one account request at a time, and holds its progress and its error. */
export function useSubmission() {
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<AccountError>();
  // A second tap can arrive before the render that disables the button.
  const isRunning = useRef(false);

  async function submit(send: () => Promise<void>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    setError(undefined);
    try {
      await send();
    } catch (cause) {
      setError(describeAccountError(cause));
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return { isBusy, error, setError, submit };
}
