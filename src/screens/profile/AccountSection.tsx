import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useRequestDeletionMutation, useRequestExportMutation } from '@/hooks/useAccount';
import { useSignOutMutation } from '@/hooks/useAuth';
import { useShowToast } from '@/hooks/useRuntime';
import { usePendingUploadCount } from '@/hooks/useUploadQueue';
import type { Profile } from '@/services/api/types';
import { formatCount } from '@/utils/text';

function getSignOutMessage(pendingCount: number): string {
  if (pendingCount === 0) {
    return 'Your collection stays safe. Sign in again any time to see it.';
  }
  return `You have ${formatCount(pendingCount, 'pending upload')}. Pending uploads stay on this phone until you sign in to this account again.`;
}

export function AccountSection({ profile }: { profile: Profile }) {
  const [openSheet, setOpenSheet] = useState<'export' | 'signOut' | 'deletion' | null>(null);
  const pendingCount = usePendingUploadCount();
  const requestExport = useRequestExportMutation();
  const requestDeletion = useRequestDeletionMutation(profile.id);
  const signOut = useSignOutMutation();
  const showToast = useShowToast();

  function closeSheet(): void {
    setOpenSheet(null);
    requestExport.reset();
    requestDeletion.reset();
  }

  function exportData(): void {
    requestExport.mutate(undefined, {
      onSuccess: () => {
        closeSheet();
        showToast("We'll e-mail you a link when your export is ready.");
      },
    });
  }

  return (
    <>
      <ListGroup
        title="Account"
        footnote={profile.email ? `Signed in as ${profile.email}` : undefined}>
        <ListRow icon={Download} label="Export my data" onPress={() => setOpenSheet('export')} />
        <ListRow
          icon={LogOut}
          label="Sign out"
          trailing={null}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          isDestructive
          icon={Trash}
          label="Request data deletion"
          trailing={null}
          onPress={() => setOpenSheet('deletion')}
        />
      </ListGroup>
      <ConfirmSheet
        isOpen={openSheet === 'export'}
        title="Export your data"
        message="We'll pack your profile, spottings, votes and photos into one file and e-mail you a download link."
        confirmLabel="E-mail me the link"
        isLoading={requestExport.isPending}
        error={requestExport.error}
        onConfirm={exportData}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={openSheet === 'signOut'}
        title="Sign out?"
        message={getSignOutMessage(pendingCount)}
        confirmLabel="Sign out"
        isLoading={signOut.isPending}
        onConfirm={signOut.mutate}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isDestructive
        isOpen={openSheet === 'deletion'}
        title="Delete your data?"
        message={`You'll be signed out, and your profile, photos and ${formatCount(profile.stars, 'star')} will be hidden at once and erased within 30 days. Pending uploads go too. This can't be undone.`}
        confirmLabel="Delete my data"
        cancelLabel="Keep my account"
        isLoading={requestDeletion.isPending}
        error={requestDeletion.error}
        onConfirm={requestDeletion.mutate}
        onClose={closeSheet}
      />
    </>
  );
}
