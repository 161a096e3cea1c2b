import type { User } from '@gadeuk/contracts/accounts';
import { api } from '../api';

export const accountsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getUser: build.query<User, void>({ query: () => '/me', providesTags: ['User'] }),
  }),
});
