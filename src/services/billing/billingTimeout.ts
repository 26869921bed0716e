const BILLING_TIMEOUT_MS = 10_000;

/** Rejects if `request` is still unsettled after the timeout. Not for a request that shows UI. */
export function applyBillingTimeout<Result>(request: Promise<Result>): Promise<Result> {
  let timer: ReturnType<typeof setTimeout>;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`billing request timed out after ${BILLING_TIMEOUT_MS} ms`)),
      BILLING_TIMEOUT_MS,
    );
  });
  return Promise.race([request, timeout]).finally(() => clearTimeout(timer));
}
