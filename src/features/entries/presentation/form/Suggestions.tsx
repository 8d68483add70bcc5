import { memo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Chip, ChipGroup } from '@/components/Chip';
import { PART_ICONS } from '@/components/partIcons';
import {
  type PartSuggestion as SuggestedPart,
  suggestPart,
} from '@/features/building-parts/domain/suggestPart';
import { joinDetails } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';
import { useLedgerQuery } from '@/ledger/useLedger';

import { updateValues, useDraft, useEntryForm } from './entryFormContext';
import { findLastUsedValues } from '../../data/findLastUsedValues';
import { listReferenceOptions } from '../../data/listReferenceOptions';
import { findCompanyId } from '../../domain/companyNames';

/** Offers a building part when the entry's texts name one. Only a tap links it. */
export function PartSuggestion(): ReactElement | null {
  const { form, stored, reading } = useEntryForm();
  const [description, companyName, partId] = useWatch({
    control: form.control,
    name: ['description', 'companyName', 'partId'],
  });
  const recognizedText = reading?.text ?? stored?.data.recognizedText ?? '';
  const suggestion = partId ? null : suggestPart({ description, companyName, recognizedText });
  return suggestion && <PartChip {...suggestion} />;
}

/** Memoized, so that a keystroke that leaves the suggestion as it is does not re-render it. */
const PartChip = memo(function PartChip({ kind, isMaintenanceOnly }: SuggestedPart): ReactElement {
  const { form } = useEntryForm();
  return (
    <ChipGroup>
      <Chip
        variant="suggestion"
        icon={PART_ICONS[kind]}
        label={t(`entryForm.part.${isMaintenanceOnly ? 'maintenanceSuggestion' : 'suggestion'}`, {
          part: t(`common.partKind.${kind}`),
        })}
        onPress={() => updateValues(form, { partId: kind, isMaintenanceOnly })}
      />
    </ChipGroup>
  );
});

/** Offers the room, project and class last used with the company, for the fields still empty. */
export function LastUsedSuggestion(): ReactElement | null {
  const { form, home, entryId } = useEntryForm();
  const companies = useLedgerQuery(listReferenceOptions, home.id, 'company');
  const current = useDraft(({ companyName, roomName, projectName, deductionClass }) => ({
    companyName,
    roomName,
    projectName,
    deductionClass,
  }));
  const companyId = findCompanyId(companies, current.companyName);
  const lastUsed = useLedgerQuery(findLastUsedValues, home.id, companyId, entryId);
  if (lastUsed === null) return null;

  const values = {
    roomName: current.roomName || lastUsed.roomName,
    projectName: current.projectName || lastUsed.projectName,
    deductionClass: (current.deductionClass === 'unset' ? lastUsed : current).deductionClass,
  };
  const summary = joinDetails([
    values.roomName !== current.roomName && values.roomName,
    values.projectName !== current.projectName && values.projectName,
    values.deductionClass !== current.deductionClass &&
      t(`common.deductionClassShort.${values.deductionClass}`),
  ]);
  if (summary === '') return null;
  return (
    <ChipGroup>
      <Chip
        variant="suggestion"
        icon="history"
        label={t('entryForm.lastUsed', { values: summary })}
        onPress={() => updateValues(form, values)}
      />
    </ChipGroup>
  );
}
