import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

export const serverApi = createApi({
  reducerPath: 'serverApi',
  baseQuery: fakeBaseQuery(),
  endpoints: () => ({}),
});
