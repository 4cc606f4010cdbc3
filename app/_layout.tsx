export { RenderErrorScreen as ErrorBoundary } from '../src/recovery/RenderErrorScreen';
export { RootLayout as default } from '../src/shell/RootLayout';

export const unstable_settings = { anchor: 'index' };
