import path from 'node:path';

export const serverPort = Number(process.env.SERVER_PORT ?? 8000);
export const previewPort = Number(process.env.PREVIEW_PORT ?? 5173);
export const metroPort = Number(process.env.METRO_PORT ?? 8081);

// npm runs every script from the repository's root.
export const serverDirectory = path.resolve('server');
