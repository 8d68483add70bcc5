const MAX_CANDIDATE_COUNT = 4;

export interface FieldReading<Value> {
  value: Value | null;
  isUncertain: boolean;
  /** The other plausible values, best first. */
  candidates: Value[];
}

export function createFieldReading<Value>(
  value: Value | null,
  isUncertain: boolean,
  plausibleValues: readonly Value[],
): FieldReading<Value> {
  const candidates = [...new Set(plausibleValues)].filter((candidate) => candidate !== value);
  return {
    value,
    isUncertain: isUncertain && value !== null,
    candidates: candidates.slice(0, MAX_CANDIDATE_COUNT),
  };
}
