export { AppShell as default } from '@/shell/components/AppShell';
export { RenderErrorScreen as ErrorBoundary } from '@/shell/components/RenderErrorScreen';

/** Puts the map under a sheet that a link opens. */
export const unstable_settings = { anchor: 'index' };
