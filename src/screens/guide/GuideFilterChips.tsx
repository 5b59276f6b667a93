import { Chip, ChipRow } from '@/components/Chip';
import { RARITY_LABELS } from '@/utils/formationTypes';
import { NO_FILTERS, type GuideFilters } from './useGuideSearch';

const KIND_CHIPS = [
  { kind: 'cloud', label: 'Clouds' },
  { kind: 'optical', label: 'Optical effects' },
] as const;
const RARITIES = ['common', 'uncommon', 'rare'] as const;

interface GuideFilterChipsProps {
  filters: GuideFilters;
  onChange(filters: GuideFilters): void;
}

/** One kind and one rarity combine. Pressing a selected chip clears it. */
export function GuideFilterChips({ filters, onChange }: GuideFilterChipsProps) {
  return (
    <ChipRow>
      <Chip
        label="All"
        isSelected={!filters.kind && !filters.rarity}
        onPress={() => onChange(NO_FILTERS)}
      />
      {KIND_CHIPS.map(({ kind, label }) => (
        <Chip
          key={kind}
          label={label}
          isSelected={filters.kind === kind}
          onPress={() => onChange({ ...filters, kind: filters.kind === kind ? null : kind })}
        />
      ))}
      {RARITIES.map(rarity => (
        <Chip
          key={rarity}
          label={RARITY_LABELS[rarity]}
          isSelected={filters.rarity === rarity}
          onPress={() =>
            onChange({ ...filters, rarity: filters.rarity === rarity ? null : rarity })
          }
        />
      ))}
    </ChipRow>
  );
}
