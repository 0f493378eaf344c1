/** For `onQueryStarted`. Ignores a failed request, which the code that started it reports. */
export function runOnSuccess<Data>(
  queryFulfilled: Promise<{ data: Data }>,
  onSuccess: (data: Data) => void,
): Promise<void> {
  return queryFulfilled.then(
    ({ data }) => onSuccess(data),
    () => undefined,
  );
}
