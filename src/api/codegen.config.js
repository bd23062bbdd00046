/** binaryEndpoints.ts defines these, because the generator types their bodies as Blob. */
const BINARY_OPERATIONS = ['uploadChunk', 'getSheetRecording'];

/** src/sync stores these responses itself. As mutations, they bypass the query cache. */
const UNCACHED_OPERATIONS = [
  'getAccount',
  'getJob',
  'getSheet',
  'getSheetVersion',
  'listJobs',
  'listSheets',
];

/** @type {import('@rtk-query/codegen-openapi').ConfigFile} */
module.exports = {
  schemaFile: '../../server/api/openapi.yaml',
  apiFile: './baseApi.ts',
  apiImport: 'baseApi',
  outputFile: './endpoints.generated.ts',
  exportName: 'api',
  hooks: true,
  tag: true,
  flattenArg: true,
  encodePathParams: true,
  filterEndpoints: (name, { operation }) =>
    !operation.tags.includes('external') && !BINARY_OPERATIONS.includes(name),
  endpointOverrides: [{ pattern: UNCACHED_OPERATIONS, type: 'mutation' }],
};
