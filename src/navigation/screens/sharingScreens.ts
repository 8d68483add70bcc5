import { InviteScreen } from '@/features/sharing/presentation/invite/InviteScreen';
import { JoinScreen } from '@/features/sharing/presentation/join/JoinScreen';
import { PaywallScreen } from '@/features/sharing/presentation/purchase/PaywallScreen';
import { SharingScreen } from '@/features/sharing/presentation/SharingScreen';

import { createDetailOptions, createFormOptions } from '../screenOptions';

export const sharingScreens = {
  Sharing: { screen: SharingScreen, options: createDetailOptions('sharing.title') },
  Paywall: { screen: PaywallScreen, options: createFormOptions('sharing.paywall.title') },
  Invite: { screen: InviteScreen, options: createFormOptions('sharing.invite.title') },
  Join: {
    screen: JoinScreen,
    options: createFormOptions('sharing.join.title'),
    linking: { path: 'join/:serverHomeId?/:token?' },
  },
};
