import { endpoints } from '@hemlore/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { useConfirm } from '../../../components/ui/ConfirmProvider';
import { Notice } from '../../../components/ui/Notice';
import { ScrollScreen } from '../../../components/ui/ScrollScreen';
import { SectionHeading } from '../../../components/ui/SectionHeading';
import { useToast } from '../../../components/ui/ToastProvider';
import { Toggle } from '../../../components/ui/Toggle';
import { Typography } from '../../../components/ui/Typography';
import { getErrorMessage } from '../../api/errorMessages';
import { useApi } from '../../api/useApi';
import { useAccount } from '../../auth/useAccount';
import { useSession } from '../../auth/useSession';
import { layout } from '../../styles/layout';
import { ExportRow } from '../settings/ExportRow';
import { DeletionSummary } from './DeletionSummary';

const DELETION_TIMEOUT_MS = 60_000;

export function DeleteAccountScreen() {
  const api = useApi();
  const { handle } = useAccount();
  const { signOut } = useSession();
  const confirm = useConfirm();
  const showToast = useToast();
  const [shouldDeleteEntries, setShouldDeleteEntries] = useState(false);

  const deletion = useMutation({
    async mutationFn() {
      const query = { shouldDeleteEntries: String(shouldDeleteEntries) };
      await api.request(endpoints.deleteAccount, { query }, { timeoutMs: DELETION_TIMEOUT_MS });
      await signOut();
      showToast({ message: 'Your account has been deleted.' });
    },
  });

  async function confirmDeletion() {
    const deletedContent = shouldDeleteEntries ? 'closet, photos and archive entries' : 'closet and photos';
    const isConfirmed = await confirm({
      title: `Delete @${handle}?`,
      message: `Your profile, ${deletedContent} will be deleted for good. This can’t be undone.`,
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  const footer = (
    <View style={layout.stack}>
      {deletion.error && <Notice tone="error" message={getErrorMessage(deletion.error)} />}
      <Button
        label="Delete my account"
        variant="danger"
        size="large"
        isBusy={deletion.isPending}
        onPress={confirmDeletion}
      />
    </View>
  );

  return (
    <ScrollScreen title="Delete account" footer={footer}>
      <Typography colour="textSubtle">
        This takes effect at once, signs you out on every phone and can’t be undone.
      </Typography>
      <DeletionSummary />
      <View>
        <SectionHeading title="Your archive entries" />
        <Toggle
          label="Also delete my archive entries"
          description={
            shouldDeleteEntries
              ? 'They’ll leave the archive and other people’s wishlists.'
              : 'Otherwise they stay, credited to “former member”.'
          }
          value={shouldDeleteEntries}
          onValueChange={setShouldDeleteEntries}
          disabled={deletion.isPending}
        />
      </View>
      <View>
        <SectionHeading title="Keep a copy first" />
        <ExportRow />
      </View>
    </ScrollScreen>
  );
}
