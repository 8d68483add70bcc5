import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/SegmentedControl';
import { t } from '@/infrastructure/localization/translate';
import { PROJECT_STATES, type ProjectState } from '@/ledger/records';

interface ProjectStateControlProps {
  value: ProjectState;
  onChange: (state: ProjectState) => void;
}

export function ProjectStateControl(props: ProjectStateControlProps): ReactElement {
  const options = PROJECT_STATES.map((state) => ({
    value: state,
    label: t(`projects.state.${state}`),
  }));
  return (
    <SegmentedControl accessibilityLabel={t('projects.stateLabel')} options={options} {...props} />
  );
}
