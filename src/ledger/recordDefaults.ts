import type { RecordData, SaleScenario, TaxOverrides } from './records';

export const NO_TAX_OVERRIDES: TaxOverrides = {
  yearThreshold: null,
  repairWindowYears: null,
  taxableNumerator: null,
  taxableDenominator: null,
  taxRatePct: null,
  deductibleLossPct: null,
};

export const EMPTY_SALE_SCENARIO: SaleScenario = {
  year: null,
  price: null,
  sellingCosts: null,
  capitalContribution: 0,
  repairFundAtSale: 0,
  repairFundAtPurchase: 0,
  taxOverrides: NO_TAX_OVERRIDES,
};

export const HOME_DEFAULTS: Omit<RecordData<'home'>, 'name' | 'owners' | 'createdAt'> = {
  type: 'house',
  purchaseDate: null,
  purchasePrice: null,
  purchaseCosts: null,
  wasNewAtPurchase: false,
  isUnqualifiedAssociation: false,
  propertyDesignation: '',
};

export const ENTRY_DEFAULTS: Omit<RecordData<'entry'>, 'createdAt'> = {
  amount: null,
  date: null,
  datePrecision: 'day',
  companyId: null,
  rotAmount: 0,
  otherReductionAmount: 0,
  excludedAmount: 0,
  description: '',
  roomId: null,
  projectId: null,
  partId: null,
  isMaintenanceOnly: false,
  deductionClass: 'unset',
  replacementCost: null,
  conditionAtPurchase: null,
  conditionAtSale: null,
  isSuperseded: false,
  refundOfEntryId: null,
  payments: [],
  distinctEntryIds: [],
  importBatchId: null,
  importKey: null,
  importedText: '',
  recognizedText: '',
  isPurged: false,
};
