import { useState } from 'react';
import { View } from 'react-native';
import { PiecePickerSheet } from '../../../components/PiecePickerSheet';
import { ActionMenu } from '../../../components/ui/ActionMenu';
import { Button } from '../../../components/ui/Button';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { Spinner } from '../../../components/ui/Spinner';
import { StatusView } from '../../../components/ui/StatusView';
import type { LocalPhoto } from '../../platform/platformServices';
import { layout } from '../../styles/layout';
import { usePieces } from '../../sync/useCloset';
import { PhotoErrorNotice } from '../photoPicker/PhotoErrorNotice';
import { PHOTO_SOURCES } from '../photoPicker/photoSources';
import { usePhotoPicker } from '../photoPicker/usePhotoPicker';
import { MatchResults } from './MatchResults';
import { MatchSourceCard } from './MatchSourceCard';

export function MatchScreen({ initialPieceId }: { initialPieceId?: string }) {
  const { pieces, piecesById, isLoading } = usePieces();
  const [{ pieceId, photo }, setSelection] = useState<{ pieceId?: string; photo?: LocalPhoto }>({
    pieceId: initialPieceId,
  });
  const [openSheet, setOpenSheet] = useState<'sources' | 'pieces'>();
  const picker = usePhotoPicker((selectedPhoto) => setSelection({ photo: selectedPhoto }));
  const closeSheet = () => setOpenSheet(undefined);
  const piece = pieceId === undefined ? undefined : piecesById.get(pieceId);
  const source = photo ? { photo } : piece && { piece };

  const sourceActions = [
    ...PHOTO_SOURCES.map(({ source: photoSource, label, icon }) => ({
      label,
      icon,
      onPress: () => void picker.pickPhoto(photoSource),
    })),
    { label: 'Choose from my closet', icon: 'shirt-outline', onPress: () => setOpenSheet('pieces') } as const,
  ];

  function renderContent() {
    if (picker.isPreparing || (isLoading && pieceId !== undefined)) return <Spinner style={layout.fill} />;
    if (source) {
      const header = (
        <>
          <MatchSourceCard source={source} onChangePress={() => setOpenSheet('sources')} />
          <PhotoErrorNotice error={picker.error} />
        </>
      );
      return <MatchResults source={source} header={header} />;
    }
    return (
      <StatusView
        icon="scan-outline"
        title="Find its look-alikes"
        message="Start from a photo or a piece you own, and see similar archive pieces that go with your closet."
      >
        <View style={layout.actionStack}>
          <PhotoErrorNotice error={picker.error} />
          {sourceActions.map((action, index) => (
            <Button key={action.label} {...action} size="large" variant={index === 0 ? 'primary' : 'recessed'} />
          ))}
        </View>
      </StatusView>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Image match" subtitle="Archive pieces you don’t own" isWide />
      {renderContent()}
      <ActionMenu
        isVisible={openSheet === 'sources'}
        onClose={closeSheet}
        title="Match something else"
        actions={sourceActions}
      />
      <PiecePickerSheet
        isVisible={openSheet === 'pieces'}
        onClose={closeSheet}
        title="Choose a piece"
        pieces={pieces}
        isSingleChoice
        onConfirm={([selectedId]) => setSelection({ pieceId: selectedId })}
      />
    </Screen>
  );
}
