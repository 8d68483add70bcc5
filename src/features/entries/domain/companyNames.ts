import { foldText, normalizeCompanyName } from '@/lib/text';

interface NamedCompany {
  id: string;
  name: string;
}

const MAX_COMPLETION_COUNT = 5;

export function findCompanyId(companies: readonly NamedCompany[], name: string): string | null {
  const key = normalizeCompanyName(name);
  return companies.find((company) => normalizeCompanyName(company.name) === key)?.id ?? null;
}

/** Lists the companies with a word that starts with `text`, unless `text` is a whole name. */
export function listCompletions(companies: readonly NamedCompany[], text: string): NamedCompany[] {
  const prefix = foldText(text);
  if (prefix === '') return [];
  const matches = companies.filter(({ name }) => ` ${foldText(name)}`.includes(` ${prefix}`));
  if (matches.some(({ name }) => name === text)) return [];
  return matches.slice(0, MAX_COMPLETION_COUNT);
}
