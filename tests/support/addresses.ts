const apiPort = Number(process.env.E2E_PORT ?? 8090);

export const E2E_API_PORT = apiPort;
export const E2E_PREVIEW_PORT = apiPort + 1;
export const API_URL = `http://127.0.0.1:${E2E_API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${E2E_PREVIEW_PORT}`;
