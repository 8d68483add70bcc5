import { MAX_NAME_LENGTH } from '@/ledger/records';
import { truncateText } from '@/lib/text';

import { createFieldReading, type FieldReading } from '../fieldReading';
import type { KnownCompany } from '../receiptReading';
import { CHAINS, findChain } from './chains';
import {
  findDomainNames,
  findMisreadOrgNumbers,
  findOrgNumbers,
  findPhoneNumbers,
} from './identifiers';
import { getNameKey, isSameKey } from './nameKeys';
import { findNameMentions } from './nameMentions';
import { rankNames } from './rankNames';
import { selectSellerIdentifier } from './sellerIdentifier';
import type { ReceiptLine } from '../text/receiptLines';
import { countSubstitutions } from '../text/spelling';

const MIN_SCORE = 1;
const MIN_CERTAIN_SCORE = 5;
/** Exceeds a legal name's margin over a different name in the logo, since either may be the seller's. */
const MIN_CERTAIN_MARGIN = 2.5;
const MAX_MISREAD_DIGIT_COUNT = 2;
const MAX_NAME_COUNT = 5;
const MAX_IDENTIFIER_COUNT = 20;

export interface SellerReading {
  company: FieldReading<string>;
  orgNumber: string | null;
  phone: string | null;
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
  const orgNumber = selectSellerIdentifier(orgNumbers, ranking);
  const phone = selectSellerIdentifier(
    findPhoneNumbers(lines).slice(0, MAX_IDENTIFIER_COUNT),
    ranking,
  );

  const candidates = ranking.filter(({ score }) => score >= MIN_SCORE);
  const [best, runnerUp] = candidates;
  const isBestCertain =
    best !== undefined &&
    best.score >= MIN_CERTAIN_SCORE &&
    best.score - (runnerUp?.score ?? 0) >= MIN_CERTAIN_MARGIN;
  const chainByDomain = domainNames.map(findChain).find((chain) => chain !== undefined);
  const companies = [...knownCompanies, ...CHAINS];
  const identified =
    findByOrgNumber(companies, orgNumber) ?? (isBestCertain ? undefined : chainByDomain);
  const likeliest =
    identified ?? (isBestCertain ? undefined : findByMisreadOrgNumber(companies, lines));
  const names = [
    ...(likeliest ? [likeliest.name] : []),
    ...candidates.map(({ name }) => name),
    ...(best ? [] : domainNames.map((name) => name.charAt(0).toUpperCase() + name.slice(1))),
  ]
    .slice(0, MAX_NAME_COUNT)
    .map((name) => getSavedName(name, orgNumber, knownCompanies));
  const isUncertain = !identified && !isBestCertain;
  return { company: createFieldReading(names[0] ?? null, isUncertain, names), orgNumber, phone };
}
