import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { TypePicker } from '@/components/guide/TypePicker';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useFormationType } from '@/hooks/useGuide';
import { useShowToast } from '@/hooks/useRuntime';
import { useChangeTypeMutation } from '@/hooks/useSpottings';
import { hasErrorCode } from '@/services/api/errors';
import { getErrorMessage } from '@/utils/errorMessages';

const JUST_LOCKED_MESSAGE = "Someone has just voted, so the type can't change now.";

interface TypeActionsProps {
  spottingId: string;
  typeId: string;
  /** Null while the type can be changed. */
  lockReason: string | null;
}

export function TypeActions({ spottingId, typeId, lockReason }: TypeActionsProps) {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { name } = useFormationType(typeId);
  const { mutateAsync, isPending } = useChangeTypeMutation(spottingId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  /** Reports the result also if the screen closes during the request. */
  async function changeType(nextTypeId: string): Promise<void> {
    try {
      await mutateAsync(nextTypeId);
      showToast('Type changed.');
    } catch (error) {
      showToast(
        hasErrorCode(error, 'type_locked') ? JUST_LOCKED_MESSAGE : getErrorMessage(error),
        'error'
      );
    }
  }

  return (
    <>
      <ListGroup footnote={lockReason ?? undefined}>
        <ListRow
          icon={BookOpen}
          label={`${name} in the guide`}
          onPress={() => navigation.navigate('GuideDetail', { typeId })}
        />
        {lockReason === null && (
          <ListRow
            icon={Pencil}
            label="Change type"
            isDisabled={isPending}
            trailing={isPending ? <ActivityIndicator aria-label="Saving" /> : undefined}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </ListGroup>
      <TypePicker
        isOpen={isPickerOpen}
        title="Change type"
        selectedTypeId={typeId}
        onSelect={changeType}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
