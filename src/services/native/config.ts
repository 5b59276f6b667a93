import type { AppConfig } from '@/services/types';

const ORIGIN_PATTERN = /^https?:\/\/[^\s/?#]+$/;

/** Validates the values that react-native-config embeds from the env file at build time. */
export function parseAppConfig(
  environment: Record<string, string | undefined>,
  isDebugBuild: boolean
): AppConfig {
  const apiUrl = (environment.API_URL ?? '').trim().replace(/\/+$/, '');
  const supportEmail = (environment.SUPPORT_EMAIL ?? '').trim();
  const envFile = isDebugBuild ? '.env' : '.env.production';

  if (!ORIGIN_PATTERN.test(apiUrl)) {
    throw new Error(`API_URL="${apiUrl}" is not an HTTP origin; set it in ${envFile} and rebuild`);
  }
  if (!isDebugBuild && !apiUrl.startsWith('https://')) {
    throw new Error(`API_URL="${apiUrl}" must use https in a release build`);
  }
  if (!supportEmail) {
    throw new Error(`SUPPORT_EMAIL is empty; set it in ${envFile} and rebuild`);
  }
  return { apiUrl, supportEmail };
}
