import type { SuggestedOutfit } from '@hemlore/contract';
import { capitalizeText } from '../capitalizeText.ts';
import { getAccentColour } from './harmony.ts';
import { hasKeyword } from './keywords.ts';
import { MIN_COLD_WARMTH } from './outfitSearch.ts';
import type { ScoredPiece, StyleTarget } from './pieceScoring.ts';

const MIN_NOTABLE_UNWORN_DAYS = 28;
const MAX_DAYS_IN_WEEKS = 84;
const MIN_NOTABLE_FORMALITY_GAP = 0.4;
const MIN_SMART_FORMALITY = 0.6;
const MIN_WARM_LAYER_WARMTH = 0.7;
const listFormat = new Intl.ListFormat('en-GB');

function formatClause(noun: string, verb: string): string {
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
      return `${formatClause(piece.noun, 'pick')} up the ${piece.colours.join()} in the ${multicolouredPiece.noun}.`;
  }
  return undefined;
}

/** Describes the palette as a whole, which requires a known colour for every piece. */
function describePalette(pieces: ScoredPiece[], target: StyleTarget): string | undefined {
  if (pieces.some(({ colours }) => colours.length === 0)) return undefined;
  const mainColours = listMainColours(pieces);
  if (mainColours.length === 1) {
    return pieces.some(({ colours, isPatterned }) => colours.length > 1 || isPatterned)
      ? `${capitalizeText(mainColours.join())} runs through every piece.`
      : `All ${mainColours.join()}, so the shapes do the talking.`;
  }

  const accentPieces = pieces.filter((piece) => getAccentColour(piece));
  const neutralPieces = pieces.filter((piece) => !accentPieces.includes(piece));
  // Blue is neutral only on denim.
  const neutralColours = listMainColours(neutralPieces).map((colour) => (colour === 'blue' ? 'denim' : colour));
  const neutrals = capitalizeText(listFormat.format(neutralColours));
  if (accentPieces.length === 0) {
    return `${neutrals} make an ${target.formality >= MIN_SMART_FORMALITY ? 'understated' : 'easy'} palette.`;
  }
  const [neutralPiece] = neutralPieces;
  const [firstAccentPiece, secondAccentPiece] = accentPieces;
  if (pieces.length === 2 && firstAccentPiece && secondAccentPiece) {
    return `${formatClause(formatPiece(secondAccentPiece), 'play')} off the ${formatPiece(firstAccentPiece)}.`;
  }
  if (!neutralPiece || accentPieces.length > 2) return undefined;
  const isSingleAccent = listMainColours(accentPieces).length === 1;
  const accents = accentPieces.map((piece, index) => (isSingleAccent && index > 0 ? piece.noun : formatPiece(piece)));
  const clause =
    neutralPieces.length === 1
      ? formatClause(formatPiece(neutralPiece), 'let')
      : `${neutrals} ${neutralColours.length === 1 ? 'pieces let' : 'let'}`;
  return `${clause} the ${listFormat.format(accents)} stand out.`;
}

function formatPiece({ colours, noun }: ScoredPiece): string {
  return [...colours.slice(0, 1), noun].join(' ');
}

function formatDuration(dayCount: number): string {
  return dayCount <= MAX_DAYS_IN_WEEKS ? `${Math.floor(dayCount / 7)} weeks` : `${Math.round(dayCount / 30.4)} months`;
}

function describeUnderdressedPieces(pieces: ScoredPiece[], target: StyleTarget): string | undefined {
  const casualPieces = pieces.filter(({ formality }) => target.formality - formality >= MIN_NOTABLE_FORMALITY_GAP);
  if (casualPieces.length === 0) return undefined;
  return `The ${listFormat.format(casualPieces.map(({ noun }) => noun))} may feel casual for this occasion.`;
}

function describeBenefit(pieces: ScoredPiece[], target: StyleTarget): string {
  const longestUnwornDays = Math.max(...pieces.map(({ daysSinceWorn }) => daysSinceWorn ?? 0));
  const unwornPiece = pieces.find(({ daysSinceWorn }) => daysSinceWorn === longestUnwornDays);
  if (unwornPiece && longestUnwornDays >= MIN_NOTABLE_UNWORN_DAYS) {
    return `You last wore the ${unwornPiece.noun} ${formatDuration(longestUnwornDays)} ago.`;
  }
  const { mood } = target;
  const moodPiece = pieces.find(({ words }) => hasKeyword(words, mood?.preferredKeywords));
  if (mood && moodPiece) return `${formatClause(moodPiece.noun, mood.effect.verb)} ${mood.effect.complement}.`;
  const warmLayer = pieces.find(({ category, warmth }) => category === 'outerwear' && warmth >= MIN_WARM_LAYER_WARMTH);
  return warmLayer && target.warmth >= MIN_COLD_WARMTH ? `${formatClause(warmLayer.noun, 'keep')} out the cold.` : '';
}

/** Names an outfit and writes its rationale from the attributes of `pieces` alone. */
export function describeOutfit(pieces: ScoredPiece[], target: StyleTarget, outfitIndex: number): SuggestedOutfit {
  const leadColour = pieces.map(getAccentColour).find(Boolean) ?? listMainColours(pieces)[0] ?? 'dressed';
  const colourSentence =
    describeColourRepeat(pieces) ??
    describePalette(pieces, target) ??
    `Your ${listFormat.format(pieces.map(formatPiece))}, worn together.`;
  const unmentionedPieces = pieces.filter(({ noun }) => !colourSentence.includes(noun));
  const note = describeUnderdressedPieces(pieces, target) ?? describeBenefit(unmentionedPieces, target);
  const { nameEndings } = target.occasion;
  return {
    name: capitalizeText([leadColour, nameEndings[outfitIndex % nameEndings.length]].join(' ')),
    pieceIds: pieces.map(({ id }) => id),
    rationale: `${colourSentence} ${note}`.trim(),
  };
}
