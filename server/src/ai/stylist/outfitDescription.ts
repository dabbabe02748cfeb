import type { SuggestedOutfit } from '@hemlore/contract';
import { getAccentColour } from './harmony.ts';
import { MIN_COLD_WARMTH } from './outfitSearch.ts';
import type { ScoredPiece, StyleTarget } from './pieceScoring.ts';

const MIN_NOTABLE_UNWORN_DAYS = 28;
const MIN_WARM_LAYER_WARMTH = 0.7;
const listFormat = new Intl.ListFormat('en-GB');

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function formatClause({ noun }: ScoredPiece, verb: string): string {
  const isPlural = /[^s]s$/.test(noun);
  return `The ${noun} ${verb}${isPlural ? '' : 's'}`;
}

function listMainColours(pieces: ScoredPiece[]): string[] {
  return [...new Set(pieces.flatMap(({ colours }) => colours.slice(0, 1)))];
}

function describeColourRepeat(pieces: ScoredPiece[]): string | undefined {
  for (const multicolouredPiece of pieces.filter(({ colours }) => colours.length > 1)) {
    const piece = pieces.find(
      ({ colours }) => colours.length === 1 && multicolouredPiece.colours.some((colour) => colour === colours[0]),
    );
    if (piece)
      return `${formatClause(piece, 'pick')} up the ${piece.colours.join()} in the ${multicolouredPiece.noun}.`;
  }
  return undefined;
}

/** Describes the palette as a whole, which requires a known colour for every piece. */
function describePalette(pieces: ScoredPiece[]): string | undefined {
  if (pieces.some(({ colours }) => colours.length === 0)) return undefined;
  const mainColours = listMainColours(pieces);
  if (mainColours.length === 1) return `All ${mainColours.join()}, so the shapes do the talking.`;

  const accentPieces = pieces.filter((piece) => getAccentColour(piece));
  const neutralColours = listMainColours(pieces.filter((piece) => !accentPieces.includes(piece)));
  if (accentPieces.length === 0) return `An easy palette of ${listFormat.format(mainColours)}.`;
  if (accentPieces.length > 2 || neutralColours.length === 0) return undefined;
  const accents = listFormat.format(accentPieces.map(formatPiece));
  return `${capitalizeText(listFormat.format(neutralColours))} ${neutralColours.length === 1 ? 'lets' : 'let'} the ${accents} stand out.`;
}

function formatPiece({ colours, noun }: ScoredPiece): string {
  return [...colours.slice(0, 1), noun].join(' ');
}

function describePracticalBenefit(pieces: ScoredPiece[], target: StyleTarget): string {
  const longestUnwornDays = Math.max(...pieces.map(({ daysSinceWorn }) => daysSinceWorn ?? 0));
  const unwornPiece = pieces.find(({ daysSinceWorn }) => daysSinceWorn === longestUnwornDays);
  if (unwornPiece && longestUnwornDays >= MIN_NOTABLE_UNWORN_DAYS) {
    return `You last wore the ${unwornPiece.noun} ${Math.floor(longestUnwornDays / 7)} weeks ago.`;
  }
  const warmLayer = pieces.find(({ category, warmth }) => category === 'outerwear' && warmth >= MIN_WARM_LAYER_WARMTH);
  return warmLayer && target.warmth >= MIN_COLD_WARMTH ? `${formatClause(warmLayer, 'keep')} out the cold.` : '';
}

/** Names an outfit and writes its rationale from the attributes of `pieces` alone. */
export function describeOutfit(pieces: ScoredPiece[], target: StyleTarget, outfitIndex: number): SuggestedOutfit {
  const leadColour = pieces.map(getAccentColour).find(Boolean) ?? listMainColours(pieces)[0] ?? 'dressed';
  const colourSentence =
    describeColourRepeat(pieces) ??
    describePalette(pieces) ??
    `Your ${listFormat.format(pieces.map(formatPiece))}, worn together.`;
  const unmentionedPieces = pieces.filter(({ noun }) => !colourSentence.includes(noun));
  return {
    name: capitalizeText([leadColour, target.occasion.nameEndings[outfitIndex]].join(' ')),
    pieceIds: pieces.map(({ id }) => id),
    rationale: `${colourSentence} ${describePracticalBenefit(unmentionedPieces, target)}`.trim(),
  };
}
