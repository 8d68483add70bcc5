import { MAX_NAME_LENGTH } from '@/ledger/records';
import { truncateText } from '@/lib/text';

import { createFieldReading, type FieldReading } from '../fieldReading';
import type { KnownCompany } from '../receiptReading';
import type { ReceiptLine } from '../text/receiptLines';

import { CHAINS } from './chains';
import {
  findDomainNames,
  findMisreadOrgNumbers,
  findOrgNumbers,
  findPhoneNumbers,
  type Identifier,
} from './identifiers';
import { findNameMentions } from './nameMentions';
import { findChain, getNameKey, isSameKey, rankNames, type NameCandidate } from './rankNames';

const MIN_SCORE = 1;
const MIN_CERTAIN_SCORE = 5;
const MIN_CERTAIN_MARGIN = 2;
const MAX_MISREAD_DIGIT_COUNT = 2;
const MAX_IDENTIFIER_COUNT = 20;
/** A number this many lines below a name still belongs to that name's block. */
const MAX_BLOCK_HEIGHT = 9;

export interface SellerReading {
  company: FieldReading<string>;
  orgNumber: string | null;
  phone: string | null;
}

/** Returns the identifiers that do not stand in the block of the buyer or a third party. */
function selectOwn(identifiers: Identifier[], [seller, ...others]: NameCandidate[]): Identifier[] {
  const strangers = others
    .filter(({ score }) => score < 0)
    .flatMap(({ mentions }) => mentions)
    .filter(({ hasLegalForm }) => hasLegalForm);
  const getDistance = (lineIndex: number, mentions: NameCandidate['mentions']): number =>
    Math.min(
      MAX_BLOCK_HEIGHT + 1,
      ...mentions
        .map((mention) => lineIndex - mention.lineIndex)
        .filter((distance) => distance >= 0),
    );
  return identifiers
    .map((identifier) => ({
      ...identifier,
      distance: getDistance(identifier.lineIndex, seller?.mentions ?? []),
    }))
    .filter(
      ({ lineIndex, distance }) =>
        distance <= getDistance(lineIndex, strangers) ||
        (identifiers.length === 1 && getDistance(lineIndex, strangers) > 1),
    )
    .sort((a, b) => a.distance - b.distance);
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
  const countErrors = (orgNumber: string): number =>
    [...orgNumber].filter((digit, index) => digit !== misread[index]).length;
  return companies.find(
    ({ orgNumber }) => orgNumber && countErrors(orgNumber) <= MAX_MISREAD_DIGIT_COUNT,
  );
}

function getSavedName(name: string, knownCompanies: readonly KnownCompany[]): string {
  const key = getNameKey(name);
  const saved = knownCompanies.find((company) => isSameKey(getNameKey(company.name), key));
  return truncateText(saved?.name ?? name, MAX_NAME_LENGTH);
}

/** Reads who sold the goods or the work, as opposed to the buyer or a factoring firm. */
export function readSeller(
  lines: readonly ReceiptLine[],
  knownCompanies: readonly KnownCompany[],
): SellerReading {
  const orgNumbers = findOrgNumbers(lines).slice(0, MAX_IDENTIFIER_COUNT);
  const domainNames = findDomainNames(lines).slice(0, MAX_IDENTIFIER_COUNT);
  const ranking = rankNames(findNameMentions(lines), { orgNumbers, domainNames, knownCompanies });
  const orgNumber = selectOwn(orgNumbers, ranking)[0]?.value ?? null;
  const phone =
    selectOwn(findPhoneNumbers(lines).slice(0, MAX_IDENTIFIER_COUNT), ranking)[0]?.value ?? null;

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
  ].map((name) => getSavedName(name, knownCompanies));
  const isUncertain = !identified && !isBestCertain;
  return { company: createFieldReading(names[0] ?? null, isUncertain, names), orgNumber, phone };
}
