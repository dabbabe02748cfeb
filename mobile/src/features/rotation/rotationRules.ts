import { CATEGORIES, type Category, type Season } from '@hemlore/contract';
import { countValues } from '../../collections/aggregates';
import type { ClosetPiece } from '../../sync/closetTypes';
import { subtractDays } from '../../time/localDate';
import { sortPieces } from '../closet/pieceSorts';

const RECENT_WEAR_DAY_COUNT = 30;
const MAX_SUGGESTION_COUNT = 10;

export function listRotationCandidates(pieces: readonly ClosetPiece[]): ClosetPiece[] {
  return pieces.filter((piece) => !piece.inRotation && piece.lifecycleStatus === 'active');
}

/** The rotation's own pieces indicate the current season, in either hemisphere. */
function listDominantSeasons(rotation: readonly ClosetPiece[]): Season[] {
  const counts = countValues(rotation, (piece) => piece.season);
  const maxCount = Math.max(...counts.values());
  return [...counts.keys()].filter((season) => counts.get(season) === maxCount);
}

/** Candidates without a recent wear: first those that suit the rotation's season, and within that the longest unworn. */
export function suggestRotationPieces(pieces: readonly ClosetPiece[], today: string): ClosetPiece[] {
  const cutoffDate = subtractDays(today, RECENT_WEAR_DAY_COUNT);
  const seasons = listDominantSeasons(pieces.filter((piece) => piece.inRotation));
  const isOutOfSeason = (piece: ClosetPiece) =>
    seasons.length > 0 && piece.season.length > 0 && !piece.season.some((season) => seasons.includes(season));
  const unwornPieces = listRotationCandidates(pieces).filter((piece) => (piece.lastWornAt ?? '') <= cutoffDate);
  return sortPieces(unwornPieces, 'lastWorn')
    .reverse()
    .sort((left, right) => Number(isOutOfSeason(left)) - Number(isOutOfSeason(right)))
    .slice(0, MAX_SUGGESTION_COUNT);
}

export function countCategories(pieces: readonly ClosetPiece[]): { category: Category; count: number }[] {
  const counts = countValues(pieces, (piece) => [piece.category]);
  return CATEGORIES.map((category) => ({ category, count: counts.get(category) ?? 0 })).filter(
    ({ count }) => count > 0,
  );
}

/** The categories that `rotation` lacks for one complete outfit. A dress replaces a top and a bottom. */
export function listMissingCategories(rotation: readonly ClosetPiece[]): Category[] {
  const categories = new Set(rotation.map((piece) => piece.category));
  const requiredCategories: Category[] = categories.has('dress') ? ['shoes'] : ['top', 'bottom', 'shoes'];
  return requiredCategories.filter((category) => !categories.has(category));
}

export function movePieceId(pieceIds: readonly string[], movedId: string, targetIndex: number): string[] {
  const otherIds = pieceIds.filter((id) => id !== movedId);
  return [...otherIds.slice(0, targetIndex), movedId, ...otherIds.slice(targetIndex)];
}
