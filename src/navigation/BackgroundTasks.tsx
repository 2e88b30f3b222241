import { useIncomingLinks } from './useIncomingLinks';

/** Work that runs for as long as the app does. It mounts once the navigator is ready, so it may navigate. */
export function BackgroundTasks(): null {
  useIncomingLinks();
  return null;
}
