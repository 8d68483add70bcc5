import type { DeductionClass, PartKind, ProjectState } from '@/ledger/records';

// These words are part of the CSV format, so they are Swedish in every language of the app.

export const CLASS_NAMES: Record<DeductionClass, string> = {
  improvement: 'Grundförbättring',
  repair: 'Reparation och underhåll',
  none: 'Inte avdragsgill',
  unset: '',
};

export const PART_NAMES: Record<PartKind, string> = {
  roof: 'Tak',
  facade: 'Fasad',
  windows: 'Fönster',
  drainage: 'Dränering',
  heating: 'Värme',
  electrics: 'El',
};

export const PROJECT_STATE_NAMES: Record<ProjectState, string> = {
  planned: 'Planerat',
  ongoing: 'Pågår',
  done: 'Klart',
};
