import { foldText, normalizeCompanyName } from '@/lib/text';

import type { KnownCompany } from '../receiptReading';
import { CHAINS } from './chains';
import type { Identifier } from './identifiers';
import type { NameMention } from './nameMentions';
import { getLookAlikeKey, isWithinOneEdit } from '../text/spelling';

const MAX_MENTION_COUNT = 60;
const MIN_INEXACT_KEY_LENGTH = 7;
const MIN_PREFIX_LENGTH = 4;
const MIN_LOGO_SCALE = 1.4;
const MAX_ORG_NUMBER_DISTANCE = 3;
/** The endings of common Swedish surnames. A person on an invoice is most often the buyer. */
const PERSONAL_NAME =
  /^\S+ (?:\S+ )?\S+(?:son|berg|str[öo]m|gren|[qk]vist|lund|dahl|holm|man|[eé]n)$/i;
/** The words that a chain's own company adds to the brand. */
const CHAIN_COMPANY_WORD =
  / (?:sverige|sweden|svenska|nordic|forsaljnings|& co|bygg(?:material|marknad|varor))\b/g;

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

export function getNameKey(name: string): string {
  return getLookAlikeKey(normalizeCompanyName(name));
}

export function isSameKey(a: string, b: string): boolean {
  return a === b || (a.length >= MIN_INEXACT_KEY_LENGTH && isWithinOneEdit(a, b));
}

function sharesPrefix(a: string, b: string): boolean {
  return Math.min(a.length, b.length) >= MIN_PREFIX_LENGTH && (a.startsWith(b) || b.startsWith(a));
}

const CHAIN_KEYS = CHAINS.map((chain) => ({ chain, key: getNameKey(chain.name) }));

/** Returns the chain whose name is the first words of `name`, as in `Bauhaus Bromma`. */
export function findChain(name: string): KnownCompany | undefined {
  const words = name.split(/[ .]/, 4);
  const prefixes = words.map((_, index) => getNameKey(words.slice(0, index + 1).join(' ')));
  return CHAIN_KEYS.find(({ key }) => prefixes.some((prefix) => isSameKey(key, prefix)))?.chain;
}

/** Returns the chain's name for `Beijer Byggmaterial AB`, but not for `Beijer Måleri AB`. */
function getCanonicalName({ name, hasLegalForm }: NameMention): string {
  if (!hasLegalForm) return findChain(name)?.name ?? name;
  const key = getNameKey(foldText(name).replace(CHAIN_COMPANY_WORD, ''));
  return CHAIN_KEYS.find((chain) => isSameKey(chain.key, key))?.chain.name ?? name;
}

function groupMentions(mentions: readonly NameMention[]): NameCandidate[] {
  const groups: (NameCandidate & { key: string })[] = [];
  const ordered = [...mentions].sort((a, b) => Number(b.hasLegalForm) - Number(a.hasLegalForm));
  for (const mention of ordered) {
    const name = getCanonicalName(mention);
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
  const has = (isMatch: (mention: NameMention) => boolean): boolean => prominent.some(isMatch);
  const hasParty = (party: NameMention['party']): boolean =>
    mentions.some((mention) => mention.party === party);
  const isNearOrgNumber = has(({ lineIndex }) =>
    evidence.orgNumbers.some(
      (number) => Math.abs(number.lineIndex - lineIndex) <= MAX_ORG_NUMBER_DISTANCE,
    ),
  );
  const isFirst = has((mention) => mention === firstMention);
  const isChain = CHAIN_KEYS.some((chain) => chain.key === key);
  const criteria: [isMet: boolean, weight: number][] = [
    [mentions.some(({ hasLegalForm }) => hasLegalForm), 4],
    [prominent.length === 0, -2],
    [has(({ isInHeader }) => isInHeader), 1],
    [isFirst, 2],
    [has(({ isAboveAddress }) => isAboveAddress), 0.5],
    [isNearOrgNumber, 1],
    [has(({ isAmongSellerDetails }) => isAmongSellerDetails), 2],
    [new Set(prominent.map(({ lineIndex }) => lineIndex)).size > 1, 2],
    [evidence.domainNames.some((domain) => sharesPrefix(getNameKey(domain), key)), 4],
    [isChain && prominent.length > 0, isFirst ? 8 : 3],
    [evidence.knownKeys.some((knownKey) => isSameKey(knownKey, key)), 3],
    [PERSONAL_NAME.test(name), -2],
    [hasParty('seller'), 5],
    [hasParty('buyer'), -8],
    [
      mentions.every(({ party, hasLegalForm }) => party === 'thirdParty' || !hasLegalForm) &&
        hasParty('thirdParty'),
      -10,
    ],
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
