import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { useConfirm } from '../../../components/ui/ConfirmProvider';
import { ListRow } from '../../../components/ui/ListRow';
import { Sheet } from '../../../components/ui/Sheet';
import { Spinner } from '../../../components/ui/Spinner';
import { Surface } from '../../../components/ui/Surface';
import { useToast } from '../../../components/ui/ToastProvider';
import { Toggle } from '../../../components/ui/Toggle';
import { useAsyncAction } from '../../../components/ui/useAsyncAction';
import { useAccount, useUpdateAccount } from '../../auth/useAccount';
import { useOutfits, usePieces, useSyncCloset } from '../../sync/useCloset';
import { VISIBILITY_ICONS, VisibilityOptions } from '../profileSetup/VisibilityOptions';
import { buildVisibilityConfirmation } from './visibilityConfirmation';

const TITLE = 'Default visibility';

export function DefaultVisibilityRow() {
  const { defaultVisibility } = useAccount();
  const { mutateAsync: updateAccount, isPending } = useUpdateAccount();
  const { pieces } = usePieces();
  const { outfits } = useOutfits();
  const syncCloset = useSyncCloset();
  const confirm = useConfirm();
  const showToast = useToast();
  const [sheetState, setSheetState] = useState<'open' | 'dismissed' | 'submitted'>('dismissed');
  const [visibility, setVisibility] = useState(defaultVisibility);
  const [shouldApplyToAll, setShouldApplyToAll] = useState(false);

  function openSheet() {
    setVisibility(defaultVisibility);
    setShouldApplyToAll(false);
    setSheetState('open');
    // The confirmation counts cached pieces, which must include those added on other devices.
    void syncCloset();
  }

  const { runAction: saveSubmission } = useAsyncAction(async () => {
    if (sheetState !== 'submitted') return;
    if (shouldApplyToAll && !(await confirm(buildVisibilityConfirmation(visibility, pieces, outfits)))) return;
    await updateAccount({ defaultVisibility: visibility, applyVisibilityToAll: shouldApplyToAll });
    showToast({
      message: shouldApplyToAll ? `Your closet is now ${visibility}.` : `New pieces will be ${visibility}.`,
    });
  });

  return (
    <>
      <ListRow
        icon={VISIBILITY_ICONS[defaultVisibility]}
        title={TITLE}
        subtitle={`New pieces are ${defaultVisibility}`}
        trailing={isPending && <Spinner />}
        onPress={isPending ? undefined : openSheet}
      />
      <Sheet
        title={TITLE}
        isVisible={sheetState === 'open'}
        onClose={() => setSheetState((state) => (state === 'open' ? 'dismissed' : state))}
        onClosed={saveSubmission}
        footer={<Button label="Save" size="large" onPress={() => setSheetState('submitted')} />}
      >
        <VisibilityOptions value={visibility} onChange={setVisibility} />
        <Surface style={{ paddingVertical: 0 }}>
          <Toggle
            label="Apply to all"
            description={
              shouldApplyToAll
                ? `Your existing pieces become ${visibility} too.`
                : 'Your existing pieces stay as they are.'
            }
            value={shouldApplyToAll}
            onValueChange={setShouldApplyToAll}
          />
        </Surface>
      </Sheet>
    </>
  );
}
