export const PHONE_SERVER_PORT = 8081;
export const PREVIEW_SERVER_PORT = 8082;
export const PDF_SERVER_PORT = 8083;
export const BUILD_SERVER_PORT = 8084;
