import { useOpenUrl } from './useOpenUrl';
import { useServices } from './useRuntime';

/** Returns a function that opens one of the backend's public pages in the browser. */
export function useOpenPublicPage(): (page: 'privacy' | 'rules' | 'support') => void {
  const { config } = useServices();
  const openUrl = useOpenUrl();
  return page => openUrl(`${config.apiUrl}/${page}`);
}
