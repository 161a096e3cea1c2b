import type { SupportInfo } from '@gadeuk/contracts/support';
import { api } from '../api';

export const supportApi = api.injectEndpoints({
  endpoints: (build) => ({
    getSupportInfo: build.query<SupportInfo, void>({ query: () => '/support' }),
  }),
});
