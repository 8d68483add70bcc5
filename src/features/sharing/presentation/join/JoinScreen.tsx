import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useHomeSelection } from '@/features/homes/presentation/CurrentHomeProvider';

import { JoinConfirmation } from './JoinConfirmation';
import { OwnerChoice } from './OwnerChoice';
import { PasteForm } from './PasteForm';
import { formatInvitationLink, type Invitation, parseInvitation } from '../../domain/invitation';

/** The params are the unchecked segments of a link. Without them, the user pastes one. */
type JoinScreenProps = StaticScreenProps<Partial<Invitation> | undefined>;

export function JoinScreen({ route }: JoinScreenProps): ReactElement {
  const { serverHomeId = '', token = '' } = route.params ?? {};
  const { currentHome, selectHome } = useHomeSelection();
  const [invitation, setInvitation] = useState(() =>
    parseInvitation(formatInvitationLink({ serverHomeId, token })),
  );
  const [joinedHomeId, setJoinedHomeId] = useState<string | null>(null);

  function openHome(homeId: string): void {
    selectHome(homeId);
    setJoinedHomeId(homeId);
  }

  if (invitation === null) {
    return <PasteForm isLinkDamaged={serverHomeId !== ''} onSubmit={setInvitation} />;
  }
  // A selected home becomes the current one when its record has arrived.
  if (joinedHomeId === currentHome.id) return <OwnerChoice />;
  return <JoinConfirmation invitation={invitation} onJoined={openHome} />;
}
