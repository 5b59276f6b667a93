import { useServices, useShowToast } from './useRuntime';

/** Returns a function that opens a web page, or says that the phone has no browser for it. */
export function useOpenUrl(): (url: string) => void {
  const { links } = useServices();
  const showToast = useShowToast();
  return url => {
    links.openUrl(url).catch(() => showToast(`Couldn't open a browser. Visit ${url}`, 'error'));
  };
}
