import { api, type Upload } from './endpoints.generated';

interface Chunk {
  mediaKey: string;
  chunkIndex: number;
  /** From `files.createRangeBody`. */
  body: object;
}

/** React Native cannot create the Blob that generated endpoints would take. */
export const binaryApi = api.injectEndpoints({
  endpoints: build => ({
    uploadChunk: build.mutation<Upload, Chunk>({
      query: ({ mediaKey, chunkIndex, body }) => ({
        url: `/media/${mediaKey}/chunks/${chunkIndex}`,
        method: 'PUT',
        headers: { 'Content-Type': 'application/octet-stream' },
        body,
      }),
    }),
    getSheetRecording: build.mutation<ArrayBuffer, string>({
      query: sheetId => ({
        url: `/sheets/${sheetId}/recording`,
        responseHandler: (response: Response) =>
          response.ok ? response.arrayBuffer() : response.json(),
      }),
    }),
  }),
});
