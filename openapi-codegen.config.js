module.exports = {
  schemaFile: './server/openapi.json',
  apiFile: './src/services/api/baseApi.ts',
  apiImport: 'baseApi',
  outputFile: './src/services/api/generated.ts',
  exportName: 'api',
  hooks: { queries: true, lazyQueries: true, mutations: true },
  tag: true,
  encodePathParams: true,
  // A read that uses POST to keep the plate out of the URL.
  endpointOverrides: [{ pattern: 'lookUpHistory', type: 'query' }],
};
