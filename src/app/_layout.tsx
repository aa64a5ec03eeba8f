export { CrashScreen as ErrorBoundary } from '@/features/shell/crash-screen';
export { RootLayout as default } from '@/features/shell/root-layout';

// A screen opened by its address still has the tabs to go back to.
export const unstable_settings = { anchor: '(tabs)' };
