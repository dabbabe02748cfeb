import { useNavigation } from 'expo-router';
import { useLayoutEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionMenu } from '../../../../components/ui/ActionMenu';
import { Icon, type IconName } from '../../../../components/ui/Icon';
import { PressableScale } from '../../../../components/ui/PressableScale';
import { Typography } from '../../../../components/ui/Typography';
import { BORDER_WIDTH, DISABLED_OPACITY, spacing } from '../../../styles/tokens';
import type { ClosetPiece } from '../../../sync/closetTypes';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { usePieceEdits } from '../usePieceEdits';
import { SeasonSheet } from './SeasonSheet';
import { TagSheet } from './TagSheet';
import { useSelectionMenus } from './useSelectionMenus';

const ACTION_ICONS = {
  Tag: 'pricetag-outline',
  Season: 'partly-sunny-outline',
  Visibility: 'eye-outline',
  Rotation: 'repeat',
  Status: 'cube-outline',
  Delete: 'trash-outline',
} satisfies Record<string, IconName>;

/** The actions on the selected pieces. It replaces the tab bar while mounted. */
export function SelectionBar({ pieces, onDeleted }: { pieces: ClosetPiece[]; onDeleted: () => void }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const menus = useSelectionMenus(pieces);
  const { confirmDeletion, deletePieces } = usePieceEdits();
  const [openAction, setOpenAction] = useState<string | null>(null);
  const isDisabled = pieces.length === 0;

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: 'none' } });
    return () => navigation.setOptions({ tabBarStyle: undefined });
  }, [navigation]);

  async function deleteSelection() {
    if ((await confirmDeletion(pieces)) && (await deletePieces(pieces))) onDeleted();
  }

  function getSheetProps(action: keyof typeof ACTION_ICONS) {
    return { isVisible: openAction === action, onClose: () => setOpenAction(null) };
  }

  return (
    <>
      <View role="toolbar" aria-label="Edit selected pieces" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {Object.entries(ACTION_ICONS).map(([action, icon]) => {
          const colour = action === 'Delete' ? 'error' : 'textPrimary';
          return (
            <PressableScale
              key={action}
              aria-label={action}
              disabled={isDisabled}
              style={[styles.action, isDisabled && styles.disabledAction]}
              onPress={action === 'Delete' ? deleteSelection : () => setOpenAction(action)}
            >
              <Icon name={icon} size={22} colour={colour} />
              <Typography variant="caption" colour={colour} numberOfLines={1} adjustsFontSizeToFit>
                {action}
              </Typography>
            </PressableScale>
          );
        })}
      </View>
      <TagSheet {...getSheetProps('Tag')} pieces={pieces} />
      <SeasonSheet {...getSheetProps('Season')} pieces={pieces} />
      <ActionMenu {...getSheetProps('Visibility')} title="Visibility" actions={menus.visibility} />
      <ActionMenu {...getSheetProps('Rotation')} title="Rotation" actions={menus.rotation} />
      <ActionMenu {...getSheetProps('Status')} title="Status" actions={menus.status} />
    </>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderTopWidth: BORDER_WIDTH,
    borderColor: colours.outline,
    backgroundColor: colours.surface,
  },
  action: { flex: 1, maxWidth: 88, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
  disabledAction: { opacity: DISABLED_OPACITY },
}));
