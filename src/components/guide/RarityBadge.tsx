import type { FormationType } from '@/services/api/types';
import { RARITY_LABELS } from '@/utils/formationTypes';
import { Badge } from '../Badge';

export function RarityBadge({ rarity }: Pick<FormationType, 'rarity'>) {
  return <Badge label={RARITY_LABELS[rarity]} tone={rarity === 'common' ? 'neutral' : rarity} />;
}
