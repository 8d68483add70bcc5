/** A receipt of 2 184 kr, whole and as two photos. */
export const RECEIPT_TOP =
  'Ekens Färghandel AB\nKvitto 2026-12-18 14:32\nVäggfärg 10 l    1 495,00';
export const RECEIPT_BOTTOM = 'Snickerifärg 3 l    689,00\nTOTALT    2 184,00\nKort    2 184,00';
export const RECEIPT = `${RECEIPT_TOP}\n${RECEIPT_BOTTOM}`;
