import { findChain, findChainByLegalName } from './chains';
import type { Identifier } from './identifiers';
import { getNameKey, isSameKey, sharesPrefix } from './nameKeys';
import type { NameMention } from './nameMentions';

const MAX_MENTION_COUNT = 60;
const MIN_LOGO_SCALE = 1.4;
const MAX_ORG_NUMBER_DISTANCE = 3;
/** The endings of common Swedish surnames. A person on an invoice is most often the buyer. */
const PERSONAL_NAME =
  /^\S+ (?:\S+ )?\S+(?:son|berg|str[öo]m|gren|[qk]vist|lund|dahl|holm|man|[eé]n)$/i;

export interface NameCandidate {
  name: string;
  score: number;
  mentions: NameMention[];
}

export interface NameEvidence {
  orgNumbers: readonly Identifier[];
  domainNames: readonly string[];
  /** The `getNameKey` of each of the home's companies. */
  knownKeys: readonly string[];
}

function groupMentions(mentions: readonly NameMention[]): NameCandidate[] {
  const groups: (NameCandidate & { key: string })[] = [];
  const ordered = [...mentions].sort((a, b) => Number(b.hasLegalForm) - Number(a.hasLegalForm));
  for (const mention of ordered) {
    const chain = mention.hasLegalForm
      ? findChainByLegalName(mention.name)
      : findChain(mention.name);
    const name = chain?.name ?? mention.name;
    const key = getNameKey(name);
    const group = groups.find(
      (other) =>
        isSameKey(other.key, key) || (!mention.hasLegalForm && sharesPrefix(other.key, key)),
    );
    if (group) group.mentions.push(mention);
    else groups.push({ name, key, score: 0, mentions: [mention] });
  }
  return groups;
}

function scoreName(
  { name, mentions }: NameCandidate,
  evidence: NameEvidence,
  firstMention: NameMention | undefined,
): number {
  const key = getNameKey(name);
  const prominent = mentions.filter(({ isInRunningText }) => !isInRunningText);
  const hasProminent = (isMatch: (mention: NameMention) => boolean): boolean =>
    prominent.some(isMatch);
  const hasParty = (party: NameMention['party']): boolean =>
    mentions.some((mention) => mention.party === party);
  const isNearOrgNumber = hasProminent(({ lineIndex }) =>
    evidence.orgNumbers.some(
      (number) => Math.abs(number.lineIndex - lineIndex) <= MAX_ORG_NUMBER_DISTANCE,
    ),
  );
  const isFirst = hasProminent((mention) => mention === firstMention);
  const isChain = findChain(name)?.name === name;
  const isThirdParty =
    hasParty('thirdParty') &&
    mentions.every(({ party, hasLegalForm }) => party === 'thirdParty' || !hasLegalForm);
  const criteria: [isMet: boolean, weight: number][] = [
    [mentions.some(({ hasLegalForm }) => hasLegalForm), 4],
    [mentions.some(({ isTradeName }) => isTradeName), 1.5],
    [prominent.length === 0, -2],
    [hasProminent(({ isInHeader }) => isInHeader), 1],
    [isFirst, 2],
    [hasProminent(({ isAboveAddress }) => isAboveAddress), 0.5],
    [isNearOrgNumber, 1],
    [hasProminent(({ isAmongSellerDetails }) => isAmongSellerDetails), 2],
    [new Set(prominent.map(({ lineIndex }) => lineIndex)).size > 1, 2],
    [evidence.domainNames.some((domain) => sharesPrefix(getNameKey(domain), key)), 4],
    [isChain && prominent.length > 0, isFirst ? 8 : 3],
    [evidence.knownKeys.some((knownKey) => isSameKey(knownKey, key)), 3],
    [PERSONAL_NAME.test(name), -2],
    [hasParty('seller'), 5],
    [hasParty('buyer'), -8],
    [isThirdParty, -10],
  ];
  return criteria.reduce((score, [isMet, weight]) => score + (isMet ? weight : 0), 0);
}

/** Groups the mentions by company and scores how likely each is the seller, best first. */
export function rankNames(
  allMentions: readonly NameMention[],
  evidence: NameEvidence,
): NameCandidate[] {
  const mentions = allMentions.filter(
    (_, index) =>
      index < MAX_MENTION_COUNT / 2 || index >= allMentions.length - MAX_MENTION_COUNT / 2,
  );
  const header = mentions.filter(
    ({ isInHeader, party }) => isInHeader && party !== 'buyer' && party !== 'thirdParty',
  );
  // The logo is the first name, unless a later one is set much larger.
  const logo =
    header.find(({ height }) => height > (header[0]?.height ?? 0) * MIN_LOGO_SCALE) ?? header[0];
  return groupMentions(mentions)
    .map((group) => ({ ...group, score: scoreName(group, evidence, logo) }))
    .sort((a, b) => b.score - a.score);
}
