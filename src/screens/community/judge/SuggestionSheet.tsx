import { useState } from 'react';
import { Button } from '@/components/Button';
import { FullScreenModal } from '@/components/FullScreenModal';
import { TypePickerList } from '@/components/guide/TypePickerList';
import { TypeRow } from '@/components/guide/TypeRow';
import { Sheet, SheetContent } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useGuide } from '@/hooks/useGuide';
import type { FormationType } from '@/services/api/types';

interface SuggestionSheetProps {
  isOpen: boolean;
  claimedType: FormationType;
  /** Each choice casts the vote, so a suggestion costs no extra tap. */
  onDisagree(suggestedTypeId?: string): void;
  onClose(): void;
}

export function SuggestionSheet({
  isOpen,
  claimedType,
  onDisagree,
  onClose,
}: SuggestionSheetProps) {
  const [isBrowsing, setIsBrowsing] = useState(false);
  const similarTypeIds = claimedType.similarTypes.map(({ typeId }) => typeId);
  const similarTypes = useGuide().types.filter(({ id }) => similarTypeIds.includes(id));

  function submitSuggestion(typeId?: string): void {
    setIsBrowsing(false);
    onClose();
    onDisagree(typeId);
  }

  return (
    <>
      <Sheet isOpen={isOpen && !isBrowsing} onClose={onClose} title="What does it look like?">
        <SheetContent>
          {similarTypes.map(type => (
            <TypeRow
              key={type.id}
              type={type}
              label={`Suggest ${type.name}. ${type.keyFeatures[0]}`}
              onPress={() => submitSuggestion(type.id)}>
              <Text variant="caption" color="textSecondary">
                {type.keyFeatures[0]}
              </Text>
            </TypeRow>
          ))}
          <Button label="Another type…" variant="secondary" onPress={() => setIsBrowsing(true)} />
          <Button label="Just disagree" variant="danger" onPress={() => submitSuggestion()} />
        </SheetContent>
      </Sheet>
      <FullScreenModal
        isOpen={isBrowsing}
        title="Suggest a type"
        onClose={() => setIsBrowsing(false)}>
        <TypePickerList
          suggestedTypeIds={similarTypeIds}
          excludedTypeId={claimedType.id}
          onSelect={submitSuggestion}
        />
      </FullScreenModal>
    </>
  );
}
