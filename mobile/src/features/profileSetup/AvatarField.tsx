import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/ui/Avatar';
import { Button } from '../../../components/ui/Button';
import { Typography } from '../../../components/ui/Typography';
import { spacing } from '../../styles/tokens';
import { PhotoErrorNotice } from '../photoPicker/PhotoErrorNotice';
import { PhotoSourceMenu } from '../photoPicker/PhotoSourceMenu';
import type { ProfileForm } from './useProfileForm';

export function AvatarField({ form: { control, avatarUrl, avatarPicker, removeAvatar } }: { form: ProfileForm }) {
  const displayName = useWatch({ control, name: 'displayName' });
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  return (
    <>
      <View style={styles.row}>
        <Avatar name={displayName} url={avatarUrl} size={92} />
        <View style={styles.actions}>
          <Button
            label={avatarUrl ? 'Change photo' : 'Add a photo'}
            icon="camera-outline"
            variant="tonal"
            isBusy={avatarPicker.isPreparing}
            onPress={() => setIsMenuVisible(true)}
          />
          {avatarUrl ? (
            <Button label="Remove photo" variant="text" size="small" onPress={removeAvatar} />
          ) : (
            <Typography variant="caption" colour="textSubtle" align="center">
              Optional
            </Typography>
          )}
        </View>
      </View>
      <PhotoErrorNotice error={avatarPicker.error} />
      <PhotoSourceMenu
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        onSelect={avatarPicker.pickPhoto}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  actions: { flexShrink: 1, gap: spacing.xs },
});
