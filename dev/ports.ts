export const PHONE_SERVER_PORT = 8081;
export const PREVIEW_SERVER_PORT = 8082;
export const BUILD_SERVER_PORT = 8084;

/** Each preview has its own PDF server, so the tests can run beside `npm run dev`. */
export function getPdfServerPort(previewPort: number): number {
  return previewPort + 1;
}
