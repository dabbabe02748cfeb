import { readdir } from 'node:fs/promises';
import { request as sendHttpRequest } from 'node:http';

/** Returns the sorted names of the files in every subdirectory of `mediaDirectory`. */
export async function listMediaFileNames(mediaDirectory: string): Promise<string[]> {
  const entries = await readdir(mediaDirectory, { recursive: true, withFileTypes: true });
  return entries.flatMap((entry) => (entry.isFile() ? entry.name : [])).sort();
}

/** Sends `content` as the start of an upload and leaves the request open. */
export async function startPartialUpload(serverUrl: string, accessToken: string, content: Buffer) {
  const request = sendHttpRequest(`${serverUrl}/media`, {
    method: 'POST',
    headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'multipart/form-data; boundary=x' },
  });
  // The request can only end with a connection error.
  request.on('error', () => undefined);
  request.write('--x\r\nContent-Disposition: form-data; name="photo"; filename="photo.jpg"\r\n\r\n');
  await new Promise((resolve) => request.write(content, resolve));
  return request;
}
