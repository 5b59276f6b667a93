import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useGuide } from '@/hooks/useGuide';
import { BEST_CANDIDATE_COUNT } from '@/services/identification/candidates';
import { spacing } from '@/theme';
import { CandidateCard } from './CandidateCard';
import type { IdentificationProps } from './useIdentification';

const TITLE = 'Which one matches?';

interface CandidateListProps extends IdentificationProps {
  /** Makes the cards radio buttons. A type that the list would not show is added at its top. */
  selectedTypeId?: string | null;
  onSelect(typeId: string): void;
  onBrowseAll(): void;
}

export function CandidateList({
  identification: { candidates, getSunConflict },
  selectedTypeId,
  onSelect,
  onBrowseAll,
}: CandidateListProps) {
  const { types } = useGuide();
  const [visibleCount, setVisibleCount] = useState(BEST_CANDIDATE_COUNT);
  useAnnouncement(TITLE);

  const visibleTypes = candidates.slice(0, visibleCount);
  const unlistedSelection = types.filter(
    type => type.id === selectedTypeId && !visibleTypes.includes(type)
  );

  return (
    <View style={styles.list}>
      <Text role="heading" aria-live="polite" variant="heading" style={styles.title}>
        {TITLE}
      </Text>
      {[...unlistedSelection, ...visibleTypes].map(type => (
        <CandidateCard
          key={type.id}
          type={type}
          sunConflict={getSunConflict(type)}
          isSelected={selectedTypeId === undefined ? undefined : type.id === selectedTypeId}
          onPress={() => onSelect(type.id)}
        />
      ))}
      {visibleCount < candidates.length && (
        <Button
          label="More"
          variant="secondary"
          onPress={() => setVisibleCount(visibleCount + BEST_CANDIDATE_COUNT)}
        />
      )}
      <Button label={`See all ${types.length}`} variant="link" onPress={onBrowseAll} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  title: { marginBottom: spacing.xs },
});
