import type { ReactElement } from 'react';

import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { findShare } from '@/features/sync/data/shareState';
import { useLedgerQuery } from '@/ledger/useLedger';

import { PrivateHome } from './PrivateHome';
import { ReadOnlyHome } from './ReadOnlyHome';
import { SharedHome } from './SharedHome';

export function SharingScreen(): ReactElement {
  const home = useCurrentHome();
  const share = useLedgerQuery(findShare, home.id);
  if (home.isReadOnly) return <ReadOnlyHome />;
  if (share === null) return <PrivateHome />;
  return <SharedHome key={share.shareId} share={share} />;
}
