import { useNavigation } from '@react-navigation/native';
import Moon from 'lucide-react-native/icons/moon';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { RadioRow } from '@/components/ChoiceRows';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { useSaveProfileMutation } from '@/hooks/useProfile';
import { useSettings, useShowToast } from '@/hooks/useRuntime';
import type { Profile } from '@/services/api/types';
import { getErrorMessage } from '@/utils/errorMessages';
import { PhotoReuseRow } from './PhotoReuseRow';

const APPEARANCES = ['system', 'light', 'dark'] as const;
const APPEARANCE_LABELS = { system: 'System', light: 'Light', dark: 'Dark' };

export function PreferenceSection({ profile }: { profile: Profile }) {
  const navigation = useNavigation();
  const { settings, updateSettings } = useSettings();
  const saveProfile = useSaveProfileMutation();
  const showToast = useShowToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function changePhotoReuse(allowsPhotoReuse: boolean): void {
    saveProfile.mutate(
      { displayName: profile.displayName, allowsPhotoReuse },
      { onError: error => showToast(getErrorMessage(error), 'error') }
    );
  }

  return (
    <>
      <ListGroup title="Preferences">
        <ListRow
          icon={Moon}
          label="Appearance"
          value={APPEARANCE_LABELS[settings.appearance]}
          onPress={() => setIsSheetOpen(true)}
        />
        <PhotoReuseRow
          isOn={profile.allowsPhotoReuse}
          isDisabled={saveProfile.isPending}
          onChange={changePhotoReuse}
        />
        <ListRow
          icon={UserX}
          label="Blocked spotters"
          onPress={() => navigation.navigate('BlockedSpotters')}
        />
      </ListGroup>
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title="Appearance">
        {APPEARANCES.map(appearance => (
          <RadioRow
            key={appearance}
            label={APPEARANCE_LABELS[appearance]}
            isSelected={appearance === settings.appearance}
            onSelect={() => {
              updateSettings({ appearance });
              setIsSheetOpen(false);
            }}
          />
        ))}
      </Sheet>
    </>
  );
}
