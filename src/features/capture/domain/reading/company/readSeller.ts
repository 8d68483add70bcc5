import { MAX_NAME_LENGTH } from '@/ledger/records';
import { truncateText } from '@/lib/text';

import { createFieldReading, type FieldReading } from '../fieldReading';
import type { KnownCompany } from '../receiptReading';
import { CHAINS } from './chains';
import {
  findDomainNames,
  findMisreadOrgNumbers,
  findOrgNumbers,
  findPhoneNumbers,
  type Identifier,
} from './identifiers';
import { findNameMentions, type NameMention } from './nameMentions';
import { findChain, getNameKey, isSameKey, rankNames, type NameCandidate } from './rankNames';
import type { ReceiptLine } from '../text/receiptLines';
import { countSubstitutions } from '../text/spelling';

const MIN_SCORE = 1;
const MIN_CERTAIN_SCORE = 5;
/** More than a legal name's lead over a different name in the logo, since either may be the seller's. */
const MIN_CERTAIN_MARGIN = 2.5;
const MAX_MISREAD_DIGIT_COUNT = 2;
const MAX_NAME_COUNT = 5;
const MAX_IDENTIFIER_COUNT = 20;
/** A number fewer lines below a name than this belongs to that name's block. */
const MAX_BLOCK_HEIGHT = 10;

export interface SellerReading {
  company: FieldReading<string>;
  orgNumber: string | null;
  phone: string | null;
}

/** Returns how many lines below the nearest of `mentions` the line at `lineIndex` is. */
function getDistance(lineIndex: number, mentions: readonly NameMention[]): number {
  const distances = mentions.map((mention) => lineIndex - mention.lineIndex);
  return Math.min(MAX_BLOCK_HEIGHT, ...distances.filter((distance) => distance >= 0));
}

/** Returns the identifier nearest the seller's name that is not in another company's block. */
function selectOwn(
  allIdentifiers: Identifier[],
  [seller, ...others]: NameCandidate[],
): string | null {
  const identifiers = allIdentifiers.slice(0, MAX_IDENTIFIER_COUNT);
  const otherMentions = others
    .filter(({ score }) => score < 0)
    .flatMap(({ mentions }) => mentions)
    .filter(({ hasLegalForm }) => hasLegalForm);
  const ownIdentifiers = identifiers.flatMap(({ value, lineIndex }) => {
    const distance = getDistance(lineIndex, seller?.mentions ?? []);
    const otherDistance = getDistance(lineIndex, otherMentions);
    const isOwn = distance <= otherDistance || (identifiers.length === 1 && otherDistance > 1);
    return isOwn ? { value, distance } : [];
  });
  return ownIdentifiers.sort((a, b) => a.distance - b.distance)[0]?.value ?? null;
}

function findByOrgNumber(
  companies: readonly KnownCompany[],
  orgNumber: string | null,
): KnownCompany | undefined {
  const digits = orgNumber?.replace('-', '');
  return companies.find(
    (company) => company.orgNumber !== null && company.orgNumber.replace(/\D/g, '') === digits,
  );
}

function findByMisreadOrgNumber(
  companies: readonly KnownCompany[],
  lines: readonly ReceiptLine[],
): KnownCompany | undefined {
  const misread = findMisreadOrgNumbers(lines)[0]?.value ?? '';
  return companies.find(
    ({ orgNumber }) =>
      orgNumber && countSubstitutions(orgNumber, misread) <= MAX_MISREAD_DIGIT_COUNT,
  );
}

/** Returns the saved spelling of `name`, unless the org.nr shows a similar name to be another company's. */
function getSavedName(
  name: string,
  orgNumber: string | null,
  knownCompanies: readonly KnownCompany[],
): string {
  const key = getNameKey(name);
  const saved =
    knownCompanies.find((company) => getNameKey(company.name) === key) ??
    knownCompanies.find(
      (company) => isSameKey(getNameKey(company.name), key) && !(orgNumber && company.orgNumber),
    );
  return saved?.name ?? truncateText(name, MAX_NAME_LENGTH);
}

/** Reads who sold the goods or the work, as opposed to the buyer or a factoring firm. */
export function readSeller(
  lines: readonly ReceiptLine[],
  knownCompanies: readonly KnownCompany[],
): SellerReading {
  const orgNumbers = findOrgNumbers(lines).slice(0, MAX_IDENTIFIER_COUNT);
  const domainNames = findDomainNames(lines).slice(0, MAX_IDENTIFIER_COUNT);
  const knownKeys = knownCompanies.map(({ name }) => getNameKey(name));
  const ranking = rankNames(findNameMentions(lines), { orgNumbers, domainNames, knownKeys });
  const orgNumber = selectOwn(orgNumbers, ranking);
  const phone = selectOwn(findPhoneNumbers(lines), ranking);

  const [best, rival] = ranking.filter(({ score }) => score >= MIN_SCORE);
  const isBestCertain =
    best !== undefined &&
    best.score >= MIN_CERTAIN_SCORE &&
    best.score - (rival?.score ?? 0) >= MIN_CERTAIN_MARGIN;
  const chainByDomain = domainNames.map(findChain).find((chain) => chain !== undefined);
  const companies = [...knownCompanies, ...CHAINS];
  const identified =
    findByOrgNumber(companies, orgNumber) ?? (isBestCertain ? undefined : chainByDomain);
  const likeliest =
    identified ?? (isBestCertain ? undefined : findByMisreadOrgNumber(companies, lines));
  const names = [
    ...(likeliest ? [likeliest.name] : []),
    ...ranking.filter(({ score }) => score >= MIN_SCORE).map(({ name }) => name),
    ...(best ? [] : domainNames.map((name) => name.charAt(0).toUpperCase() + name.slice(1))),
  ]
    .slice(0, MAX_NAME_COUNT)
    .map((name) => getSavedName(name, orgNumber, knownCompanies));
  const isUncertain = !identified && !isBestCertain;
  return { company: createFieldReading(names[0] ?? null, isUncertain, names), orgNumber, phone };
}
