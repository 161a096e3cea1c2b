// What screen tests use of the server side. They import it as `backend` from './test-server'.
export { dropDatabase } from '@gadeuk/dev-server/dev-database';
export * from '../../support/api-client';
export * from '../../support/fixtures';
export * from '../../support/order-fixtures';
export * from '../../support/start-test-server';
export * from '../../support/test-database';

/** jest-expo replaces the global `fetch` with a stub. */
export const nodeFetch = fetch;
