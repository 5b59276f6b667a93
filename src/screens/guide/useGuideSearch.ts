import { useMemo, useState } from 'react';
import { useGuide } from '@/hooks/useGuide';
import type { FormationType } from '@/services/api/types';
import { searchFormationTypes } from '@/utils/formationTypes';

/** Null matches every value. */
export interface GuideFilters {
  kind: FormationType['kind'] | null;
  rarity: FormationType['rarity'] | null;
}

export const NO_FILTERS: GuideFilters = { kind: null, rarity: null };

export function useGuideSearch() {
  const { types } = useGuide();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const { kind, rarity } = filters;

  const results = useMemo(
    () =>
      searchFormationTypes(types, query).filter(
        type => (!kind || type.kind === kind) && (!rarity || type.rarity === rarity)
      ),
    [types, query, kind, rarity]
  );

  function clearSearch(): void {
    setQuery('');
    setFilters(NO_FILTERS);
  }

  return { results, totalCount: types.length, query, setQuery, filters, setFilters, clearSearch };
}
