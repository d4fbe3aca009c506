/** Opens a new connection for each request, because an emulator may close an idle one just as it is reused. */
export function fetchFromEmulator(
  url: string,
  options: RequestInit = {},
): Promise<Response> {
  return fetch(url, {
    ...options,
    headers: { ...options.headers, Connection: 'close' },
  });
}
