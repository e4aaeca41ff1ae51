import { api } from './api.js';

const SHARE_ERROR = { code: 'share_failed', message: "We couldn't hand the file to your device." };

async function readBase64Body(response) {
  if (!response.ok) return response.json();
  const blob = await response.blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split('base64,')[1]);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

const filesApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Downloads `url` and offers it in the device's share sheet. */
    exportFile: build.mutation({
      async queryFn({ url, params, fileName, mimeType }, { extra }, _extraOptions, sendRequest) {
        const { data: base64, error } = await sendRequest({
          url,
          params,
          responseHandler: readBase64Body,
        });
        if (error) return { error };
        try {
          await extra.services.shareFile({ fileName, mimeType, base64 });
          return { data: null };
        } catch (shareError) {
          extra.services.crashReporter.captureError(shareError);
          return { error: SHARE_ERROR };
        }
      },
    }),
  }),
});

export const { useExportFileMutation } = filesApi;
