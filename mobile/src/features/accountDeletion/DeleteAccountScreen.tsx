import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { useConfirm } from '../../../components/ui/ConfirmProvider';
import { Notice } from '../../../components/ui/Notice';
import { ScrollScreen } from '../../../components/ui/ScrollScreen';
import { SectionHeading } from '../../../components/ui/SectionHeading';
import { Toggle } from '../../../components/ui/Toggle';
import { Typography } from '../../../components/ui/Typography';
import { getErrorMessage } from '../../api/errorMessages';
import { useAccount } from '../../auth/useAccount';
import { layout } from '../../styles/layout';
import { useDataClient } from '../../sync/useDataClient';
import { ExportRow } from '../settings/ExportRow';
import { DeletionSummary } from './DeletionSummary';

export function DeleteAccountScreen() {
  const { handle } = useAccount();
  const confirm = useConfirm();
  const [shouldDeleteEntries, setShouldDeleteEntries] = useState(false);
  const deletion = useMutation({ mutationFn: useDataClient().deleteAccount });

  async function confirmDeletion() {
    const deletedContent = shouldDeleteEntries ? 'closet, photos and archive entries' : 'closet and photos';
    const isConfirmed = await confirm({
      title: `Delete @${handle}?`,
      message: `Your profile, ${deletedContent} will be deleted for good. This can’t be undone.`,
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate({ shouldDeleteEntries });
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
