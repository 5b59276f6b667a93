import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { IconButton } from '@/components/IconButton';
import { TabHeader } from '@/components/TabHeader';
import { usePendingUploadCount } from '@/hooks/useUploadQueue';
import type { Profile } from '@/services/api/types';
import { CollectionMenu } from './CollectionMenu';
import { CollectionGrid } from './grid/CollectionGrid';
import { formatCollectionSubtitle } from './messages';
import { SelectionFooter, SelectionHeader } from './SelectionBars';
import { useSelection } from './useSelection';

interface AccountCollectionProps {
  profile: Profile;
}

export function AccountCollection({ profile }: AccountCollectionProps) {
  const pendingCount = usePendingUploadCount();
  const selection = useSelection();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      {selection.isActive ? (
        <SelectionHeader selection={selection} />
      ) : (
        <TabHeader
          title="Collection"
          subtitle={formatCollectionSubtitle(profile.spottingCount)}
          actions={
            <IconButton
              icon={Ellipsis}
              label="More actions"
              variant="muted"
              onPress={() => setIsMenuOpen(true)}
            />
          }
        />
      )}
      <CollectionGrid profile={profile} selection={selection} />
      <SelectionFooter selection={selection} />
      <CollectionMenu
        isOpen={isMenuOpen}
        canDelete={profile.spottingCount + pendingCount > 0}
        onDelete={selection.startSelecting}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
