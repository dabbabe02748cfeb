import type { Visibility } from '@hemlore/contract';
import type { ConfirmOptions } from '../../../components/ui/ConfirmProvider';
import { formatCount } from '../../format/numbers';

type VisibleRecords = readonly { visibility: Visibility }[];

/** Describes what "apply to all" changes. Going private also covers outfits; going public covers pieces only. */
export function buildVisibilityConfirmation(
  visibility: Visibility,
  pieces: VisibleRecords,
  outfits: VisibleRecords,
): ConfirmOptions {
  const countChanges = (records: VisibleRecords) => records.filter((record) => record.visibility !== visibility).length;
  const pieceCount = countChanges(pieces);
  const outfitCount = countChanges(outfits);
  const outfitSentence = outfitCount > 0 ? ` ${formatCount(outfitCount, 'outfit')} will become private too.` : '';
  return {
    title: `Make ${pieceCount > 0 ? formatCount(pieceCount, 'piece') : 'every piece'} ${visibility}?`,
    message:
      visibility === 'public'
        ? 'Every member will be able to see your closet. Sizes, prices, notes and wear history stay private.'
        : `Only you will be able to see your closet.${outfitSentence} Your archive entries stay in the archive.`,
    confirmLabel: `Make ${visibility}`,
  };
}
