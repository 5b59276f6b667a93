import { useController } from 'react-hook-form';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { MAX_NOTE_LENGTH } from '@/config/constants';
import { countCodePoints } from '@/utils/text';
import type { SpottingForm } from './spottingForm';

interface NoteFieldProps {
  form: SpottingForm;
  onFocus(): void;
  onBlur(): void;
}

export function NoteField({ form, onFocus, onBlur }: NoteFieldProps) {
  const { field, fieldState } = useController({ control: form.control, name: 'note' });
  return (
    <TextField
      multiline
      isLabelHidden
      label="Note"
      placeholder="Add a note (optional)"
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onFocus={onFocus}
      onBlur={onBlur}
      accessory={
        <Text
          variant="caption"
          color={fieldState.invalid ? 'danger' : 'textSecondary'}
          align="right">
          {countCodePoints(field.value)} / {MAX_NOTE_LENGTH}
        </Text>
      }
    />
  );
}
