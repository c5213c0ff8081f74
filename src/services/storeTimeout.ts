const STORE_TIMEOUT_MS = 15_000;

/** Rejects if `query` is still pending after 15 s. `query` is not cancelled. */
export function withStoreTimeout<Result>(
  query: Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(
          new Error(`The store query timed out after ${STORE_TIMEOUT_MS} ms.`),
        ),
      STORE_TIMEOUT_MS,
    );
    query.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
