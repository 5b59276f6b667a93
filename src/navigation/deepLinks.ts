import { getActionFromState, getStateFromPath } from '@react-navigation/native';
import type { NavigationAction, PathConfigMap } from '@react-navigation/native';
import { URL_PREFIX } from '@/config/constants';
import type { RootStackParamList } from './types';

export const PUBLIC_PATHS: PathConfigMap<RootStackParamList> = {
  Main: { screens: { Guide: 'guide', Collection: 'collection', Community: 'community' } },
  GuideDetail: 'guide/:typeId',
};

export const ACCOUNT_PATHS: PathConfigMap<RootStackParamList> = {
  DailyFeature: 'daily',
  Profile: 'profile',
  SpottingDetail: 'spottings/:spottingId',
};

export interface DeepLink {
  action: NavigationAction;
  requiresSignIn: boolean;
}

function getAction(path: string, screens: PathConfigMap<RootStackParamList>) {
  const state = getStateFromPath(path, { screens });
  return state && getActionFromState(state, { screens });
}

/** Returns null for a URL that names no screen, such as the sign-in callback. */
export function parseDeepLink(url: string): DeepLink | null {
  if (!url.startsWith(URL_PREFIX)) {
    return null;
  }
  const path = url.slice(URL_PREFIX.length);
  const accountAction = getAction(path, ACCOUNT_PATHS);
  const action = accountAction ?? getAction(path, PUBLIC_PATHS);
  return action ? { action, requiresSignIn: accountAction !== undefined } : null;
}
