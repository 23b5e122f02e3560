/** The part of a query result that a screen needs, which local data can supply too. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch(): void;
}
