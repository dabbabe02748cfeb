import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { PressableScale } from '../../../components/ui/PressableScale';
import { Spinner } from '../../../components/ui/Spinner';
import { Typography } from '../../../components/ui/Typography';
import { useAnnouncement } from '../../../components/ui/useAnnouncement';
import { layout } from '../../styles/layout';
import { BORDER_WIDTH, PHOTO_ASPECT_RATIO, spacing } from '../../styles/tokens';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { PhotoErrorNotice } from '../photoPicker/PhotoErrorNotice';
import { PhotoSourceButtons } from '../photoPicker/PhotoSourceButtons';
import { PhotoSourceMenu } from '../photoPicker/PhotoSourceMenu';
import { usePhotoPicker } from '../photoPicker/usePhotoPicker';
import { useScrollOnFocus } from './GarmentFormScreen';
import { PhotoPreview } from './PhotoPreview';
import { useFormField } from './useFormField';

interface PhotoFieldProps {
  /** Shown above "Change photo" once there is a photo. */
  action?: ReactNode;
  /** Shown below "Change photo" once there is a photo. */
  note?: ReactNode;
  /** A form that saves while a photo is being prepared would keep the previous photo. */
  onPreparingChange?: (isPreparing: boolean) => void;
}

export function PhotoField({ action, note, onPreparingChange }: PhotoFieldProps) {
  const styles = useStyles();
  const { value: photo, onChange, error, registerFocusTarget } = useFormField('photo');
  const viewRef = useScrollOnFocus(registerFocusTarget);
  const picker = usePhotoPicker((localPhoto) => onChange({ localPhoto }));
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const openMenu = () => setIsMenuVisible(true);
  useAnnouncement(error);
  useEffect(() => onPreparingChange?.(picker.isPreparing), [onPreparingChange, picker.isPreparing]);

  return (
    <View ref={viewRef} role="group" aria-label="Photo" collapsable={false} style={layout.stack}>
      <View style={styles.row}>
        <PressableScale
          aria-label={photo ? 'Selected photo' : 'Select a photo'}
          style={[styles.tile, !photo && styles.emptyTile, error !== undefined && styles.invalidTile]}
          onPress={openMenu}
        >
          {picker.isPreparing ? <Spinner /> : <PhotoPreview photo={photo} />}
        </PressableScale>
        <View style={styles.actions}>
          {photo ? (
            <>
              {action}
              <Button label="Change photo" icon="camera-outline" variant="recessed" onPress={openMenu} />
              {note}
            </>
          ) : (
            <>
              <PhotoSourceButtons onSelect={picker.pickPhoto} />
              <Typography role={error ? 'alert' : undefined} variant="caption" colour={error ? 'error' : 'textSubtle'}>
                {error ?? 'Lay it flat or hang it up, against a plain background.'}
              </Typography>
            </>
          )}
        </View>
      </View>
      <PhotoErrorNotice error={picker.error} />
      <PhotoSourceMenu isVisible={isMenuVisible} onClose={() => setIsMenuVisible(false)} onSelect={picker.pickPhoto} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colours, radii }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: {
    ...layout.centre,
    width: '37%',
    aspectRatio: PHOTO_ASPECT_RATIO,
    borderRadius: radii.lg,
    backgroundColor: colours.surfaceRecessed,
    overflow: 'hidden',
  },
  emptyTile: { borderWidth: BORDER_WIDTH, borderStyle: 'dashed', borderColor: colours.outline },
  invalidTile: { borderColor: colours.error },
  actions: { flex: 1, gap: spacing.sm },
}));
