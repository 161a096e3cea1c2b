/** The part of a query hook's result that screens render from. */
export interface QueryResult<Data> {
  data?: Data;
  error?: unknown;
  refetch(): unknown;
}
