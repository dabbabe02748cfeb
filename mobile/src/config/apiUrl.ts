/** Validates the API's address and removes trailing slashes. */
export function parseApiUrl(value: string | undefined): string {
  const apiUrl = value?.trim().replace(/\/+$/, '');
  if (!apiUrl || !/^https?:\/\/\S+$/.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an http or https URL, but is ${JSON.stringify(value)}`);
  }
  return apiUrl;
}
