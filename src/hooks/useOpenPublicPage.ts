import { useServices } from './useRuntime';

/** Returns a function that opens one of the backend's public pages in the browser. */
export function useOpenPublicPage(): (page: 'privacy' | 'rules' | 'support') => Promise<void> {
  const { config, links } = useServices();
  return page => links.openUrl(`${config.apiUrl}/${page}`);
}
