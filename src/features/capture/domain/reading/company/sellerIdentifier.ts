import type { Identifier } from './identifiers';
import type { NameMention } from './nameMentions';
import type { NameCandidate } from './rankNames';

/** A number fewer lines below a name than this belongs to that name's block. */
const MAX_BLOCK_HEIGHT = 10;

/** Returns how many lines below the nearest of `mentions` the line at `lineIndex` is. */
function countLinesBelow(lineIndex: number, mentions: readonly NameMention[]): number {
  const distances = mentions.map((mention) => lineIndex - mention.lineIndex);
  return Math.min(MAX_BLOCK_HEIGHT, ...distances.filter((distance) => distance >= 0));
}

/** Returns the identifier nearest the seller's name that is not in another company's block. */
export function selectSellerIdentifier(
  identifiers: readonly Identifier[],
  [seller, ...others]: NameCandidate[],
): string | null {
  const otherMentions = others
    .filter(({ score }) => score < 0)
    .flatMap(({ mentions }) => mentions)
    .filter(({ hasLegalForm }) => hasLegalForm);
  const ownIdentifiers = identifiers.flatMap(({ value, lineIndex }) => {
    const distance = countLinesBelow(lineIndex, seller?.mentions ?? []);
    const otherDistance = countLinesBelow(lineIndex, otherMentions);
    const isOwn = distance <= otherDistance || (identifiers.length === 1 && otherDistance > 1);
    return isOwn ? { value, distance } : [];
  });
  return ownIdentifiers.sort((a, b) => a.distance - b.distance)[0]?.value ?? null;
}
