import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Chip, ChipRow } from '@/components/Chip';
import { TypePicker } from '@/components/guide/TypePicker';
import { useGuide } from '@/hooks/useGuide';
import type { PublishedState, SpottingFilter } from '@/services/api/spottings';

const STATE_OPTIONS: { state: PublishedState; label: string }[] = [
  { state: 'awaiting_votes', label: 'Awaiting' },
  { state: 'confirmed', label: 'Confirmed' },
  { state: 'disputed', label: 'Disputed' },
];

export interface FilterProps {
  filter: SpottingFilter;
  onFilterChange(filter: SpottingFilter): void;
}

export function isFiltered({ state, typeId }: SpottingFilter): boolean {
  return state !== undefined || typeId !== undefined;
}

export function FilterChips({ filter, onFilterChange }: FilterProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedType = useGuide().types.find(type => type.id === filter.typeId);
  return (
    <>
      <ChipRow>
        <Chip
          label={selectedType?.name ?? 'Type'}
          trailingIcon={selectedType ? X : ChevronDown}
          isSelected={selectedType !== undefined}
          onPress={() =>
            selectedType ? onFilterChange({ state: filter.state }) : setIsPickerOpen(true)
          }
        />
        {STATE_OPTIONS.map(({ state, label }) => (
          <Chip
            key={state}
            label={label}
            isSelected={state === filter.state}
            onPress={() =>
              onFilterChange({ ...filter, state: state === filter.state ? undefined : state })
            }
          />
        ))}
      </ChipRow>
      <TypePicker
        isOpen={isPickerOpen}
        title="Filter by type"
        onSelect={typeId => onFilterChange({ ...filter, typeId })}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
