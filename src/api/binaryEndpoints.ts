import { api, type Upload } from './endpoints.generated';

interface Chunk {
  mediaKey: string;
  chunkIndex: number;
  bytes: Uint8Array;
}

/** React Native cannot build a Blob from bytes, so these endpoints use byte arrays. */
export const binaryApi = api.injectEndpoints({
  endpoints: build => ({
    uploadChunk: build.mutation<Upload, Chunk>({
      query: ({ mediaKey, chunkIndex, bytes }) => ({
        url: `/media/${mediaKey}/chunks/${chunkIndex}`,
        method: 'PUT',
        headers: { 'Content-Type': 'application/octet-stream' },
        body: bytes,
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
