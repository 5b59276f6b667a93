import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { useFormationType } from '@/hooks/useGuide';
import { CandidateCard } from '@/screens/identify/CandidateCard';
import { CandidateList } from '@/screens/identify/CandidateList';
import { spacing } from '@/theme';
import type { Draft } from '../useDraft';

interface TypeFieldProps {
  draft: Draft;
  onBrowseTypes(): void;
}

/** The helper's candidates, or the one type that the user named without it. */
export function TypeField({ draft, onBrowseTypes }: TypeFieldProps) {
  const { form, identification, isHelperSkipped } = draft;
  const typeId = useWatch({ control: form.control, name: 'typeId' });
  const type = useFormationType(typeId);
  return (
    <View style={styles.field}>
      {isHelperSkipped ? (
        <>
          <CandidateCard
            type={type}
            sunConflict={identification.getSunConflict(type)}
            onPress={onBrowseTypes}
          />
          <Button
            label="Not sure? Help me identify it"
            variant="link"
            onPress={draft.startHelper}
          />
        </>
      ) : (
        <CandidateList
          identification={identification}
          selectedTypeId={typeId || null}
          onSelect={draft.selectType}
          onBrowseAll={onBrowseTypes}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The link at its end has padding of its own.
  field: { marginBottom: -spacing.md },
});
