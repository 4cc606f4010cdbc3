import path from 'node:path';

export const previewHost = '127.0.0.1';
export const previewPort = Number(process.env.PREVIEW_PORT ?? 4173);
export const previewUrl = `http://${previewHost}:${previewPort}`;

/** The output of `npm run build:preview`. */
export const previewDirectory = path.resolve(
  process.env.PREVIEW_DIRECTORY ?? path.join(__dirname, '../../dev/dist'),
);
