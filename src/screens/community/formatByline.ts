import type { FeedItem } from '@/services/api/types';
import { getCountryName } from '@/utils/countries';
import { formatTimeAgo } from '@/utils/dates';

export function formatByline({ spotter, country, createdAt }: FeedItem): string {
  return `${spotter.displayName} · ${getCountryName(country)} · ${formatTimeAgo(createdAt)}`;
}
