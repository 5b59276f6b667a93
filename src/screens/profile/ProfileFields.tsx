import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { CountryPicker } from '@/components/CountryPicker';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { TextField } from '@/components/TextField';
import { getCountryName } from '@/utils/countries';
import type { ProfileFormValues } from './profileForm';

/** The name and country fields. Render them inside a `FormProvider`. */
export function ProfileFields() {
  const name = useController<ProfileFormValues, 'displayName'>({ name: 'displayName' });
  const { field: country } = useController<ProfileFormValues, 'country'>({ name: 'country' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <TextField
        ref={name.field.ref}
        label="Display name"
        placeholder="What other spotters will see"
        value={name.field.value}
        onChangeText={name.field.onChange}
        error={name.fieldState.error?.message}
        autoCapitalize="words"
        autoComplete="nickname"
        enterKeyHint="done"
      />
      <ListGroup>
        <ListRow
          icon={MapPin}
          label="Home country"
          value={country.value ? getCountryName(country.value) : 'Optional'}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListGroup>
      <CountryPicker
        isOpen={isPickerOpen}
        title="Home country"
        selectedCode={country.value}
        onSelect={country.onChange}
        onClear={() => country.onChange(null)}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
