import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../src/styles/layout';
import { spacing } from '../../src/styles/tokens';
import type { SyncFailure } from '../../src/sync/syncStatus';
import { useClosetActions, useClosetSelector } from '../../src/sync/useCloset';
import { Button, type ButtonProps } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Surface } from '../ui/Surface';
import { Typography } from '../ui/Typography';

interface SyncFailureCardProps {
  failure: SyncFailure;
  title: string;
  onEdit: (route: string) => void;
  /** Called after Discard has removed a record that existed only on this device. */
  onRecordRemoved?: () => void;
}

export function SyncFailureCard({ failure, title, onEdit, onRecordRemoved }: SyncFailureCardProps) {
  const { recordId, recordType, isNewRecord, isDeletedElsewhere } = failure;
  const { retryChanges, discardChanges } = useClosetActions();
  const isEditable = useClosetSelector(
    ({ pieces, outfits }) => pieces.byId.has(recordId) || outfits.byId.has(recordId),
  );
  // The card asks by itself, because it can be inside a sheet and iOS shows one modal at a time.
  const [isConfirming, setIsConfirming] = useState(false);
  const discardFailure = () => discardChanges(recordId);

  function getContent(): { message: string; buttons: ButtonProps[] } {
    if (isDeletedElsewhere) {
      return {
        message: `This ${recordType} was deleted on another phone, so your changes to it weren’t saved.`,
        buttons: [{ label: 'Dismiss', onPress: discardFailure }],
      };
    }
    if (isConfirming) {
      return {
        message: `This ${recordType} is only on this phone. Discarding deletes it for good.`,
        buttons: [
          { label: `Discard ${recordType}`, variant: 'danger', onPress: () => discardFailure().then(onRecordRemoved) },
          // This takes the position of Discard, so that a double tap deletes nothing.
          { label: 'Keep', onPress: () => setIsConfirming(false) },
        ],
      };
    }
    return {
      message: failure.message,
      buttons: [
        { label: 'Retry', variant: 'primary', onPress: () => retryChanges(recordId) },
        ...(isEditable ? [{ label: 'Edit', onPress: () => onEdit(`/${recordType}s/${recordId}/edit`) }] : []),
        { label: 'Discard', onPress: isNewRecord ? () => setIsConfirming(true) : discardFailure },
      ],
    };
  }
  const { message, buttons } = getContent();

  return (
    <Surface role="group" aria-label={title} style={layout.stack}>
      <View style={styles.summary}>
        <Icon name={isDeletedElsewhere ? 'trash-outline' : 'alert-circle'} colour="error" size={22} />
        <View style={layout.fill}>
          <Typography variant="strong">{title}</Typography>
          <Typography variant="secondary" colour="textSubtle" aria-live="polite">
            {message}
          </Typography>
        </View>
      </View>
      <View style={layout.wrap}>
        {buttons.map((button) => (
          <Button key={button.label} variant="recessed" size="small" style={styles.button} {...button} />
        ))}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1 },
});
