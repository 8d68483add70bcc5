export default {
  title: 'Sharing',
  fetchingLatest: 'Fetching the latest changes',
  private: {
    title: 'Own it together?',
    message: 'Share %{name}, and everyone sees the same receipts and adds their own.',
    note: 'Inviting needs the one-time purchase Household. Joining is free.',
  },
  shared: { inviter: 'You share this home', member: 'Shared with you' },
  pendingFiles: {
    title: { one: '1 attachment left to transfer', other: '%{count} attachments left to transfer' },
    message: 'Attachments are sent and fetched only while Stomme is open.',
  },
  members: {
    title: 'Members',
    loading: 'Updating the member list',
    failed: 'The member list could not be fetched',
    you: '%{name} (you)',
    status: {
      inviter: 'Sharing since %{date}',
      active: 'Joined %{date}',
      invited: 'Invited, valid until %{date}',
    },
    note: {
      inviter: 'All members can see and edit everything. Only you can invite and remove members.',
      member: 'You can see and edit everything. Only the person who invited you can invite others.',
    },
  },
  revoke: {
    active: {
      action: 'Remove',
      title: 'Remove %{name}?',
      message: 'They keep a read-only copy but get no new changes. The entries they added stay.',
    },
    invited: {
      action: 'Withdraw',
      title: 'Withdraw the invitation to %{name}?',
      message: 'The link stops working. You can send a new invitation at any time.',
    },
  },
  stop: {
    action: 'Stop sharing',
    title: 'Stop sharing %{name}?',
    message:
      'The home is removed from Stomme’s server. You keep everything, and the other members keep a read-only copy.',
    confirm: 'Stop sharing',
  },
  leave: {
    action: 'Leave the home',
    title: 'Leave %{name}?',
    message:
      'You keep a copy of your own, which is no longer shared. The entries you added also stay with the others.',
    confirm: 'Leave',
  },
  keep: {
    action: 'Keep as my own home',
    title: 'Keep %{name} as your own?',
    message:
      'The copy becomes an ordinary home that you can edit. Your former co-owners do not see your changes.',
    confirm: 'Keep',
  },
  risk: {
    title: 'Not everything has been transferred',
    notSynced:
      'The latest changes could not be exchanged with the server. If you continue now, your copies may differ.',
    missingFiles:
      'Some attachments have not reached this phone. If you continue now, their entries stay but without those files.',
    unsentFiles:
      'Some of your attachments are still being uploaded. If you leave now, the others do not get them.',
  },
  readOnly: {
    title: '%{name} is no longer shared with you',
    message:
      'The sharing was stopped, or you were removed. Your copy is kept but cannot be edited.',
    choices: 'What you can do',
    keepHint: 'Carry on with your copy, on your own',
    export: 'Export',
    exportHint: 'Save the entries and receipts as files',
    rejoin: 'Use a new invitation',
    rejoinHint: 'If you have been invited again',
    retryHint: 'Check whether your access is back',
  },
  paywall: {
    title: 'Share your home',
    product: 'Household',
    oneTime: 'One-time purchase, no subscription',
    pitch: 'Gather everyone’s receipts in one place, so that no deduction is missed when you sell.',
    benefit: {
      together: { title: 'The same home on every phone', text: 'Everyone adds their own receipts' },
      invitees: { title: 'Free for those you invite', text: 'No account and no purchase for them' },
      allHomes: { title: 'Covers all your homes', text: 'Including your next one' },
    },
    note: 'Saving receipts, syncing your own devices and exporting are always free.',
    loading: 'Fetching the price',
    buy: 'Buy for %{price}',
    askAgain: 'Ask again, %{price}',
    restore: 'Restore purchase',
    pending: {
      title: 'Waiting for approval',
      message: 'You can invite as soon as the purchase is approved. You do not need to wait here.',
    },
    unreachable: {
      title: 'The App Store cannot be reached',
      message: 'Check your internet connection and try again.',
    },
    purchaseFailed:
      'The purchase could not be completed. Check your connection and that in-app purchases are allowed. If you were charged, choose Restore purchase.',
    notFound: {
      title: 'No purchase was found',
      message: 'Check that you are signed in with the Apple Account that bought Household.',
    },
    owned: {
      title: 'Household is yours',
      message: 'You can now invite co-owners to all your homes.',
    },
  },
  invite: {
    title: 'Invite',
    action: 'Invite a co-owner',
    notice: {
      title: 'The home will be stored on our server',
      message:
        'The entries and receipts of %{name} are stored on Stomme’s server until you stop sharing. Your other homes are not affected.',
    },
    cloudOff: {
      title: 'iCloud is off',
      message:
        'Only this phone will be able to manage the sharing. If you lose it, nobody can remove members or stop sharing.',
    },
    inviteeName: 'Who are you inviting?',
    inviterName: 'Your name',
    note: 'The invitation lets one person in and is valid for seven days. They can see and edit everything in the home.',
    shareAndSend: 'Share and send invitation',
    send: 'Send invitation',
    creating: 'Preparing the invitation',
    ready: {
      title: 'The invitation is ready',
      message:
        '%{name} can join until %{time}. Whoever has the link can use it, so do not send it to anyone else.',
    },
    sendAgain: 'Send again',
    text: 'Join me in %{name} in the Stomme app. Open the link on your iPhone, or copy this whole message and paste it in Stomme under More > Sharing. It works once, until %{time}.\n\n%{link}',
  },
  join: {
    title: 'Join a home',
    action: 'I have an invitation',
    anotherAction: 'Join another home',
    paste: {
      instruction:
        'Copy the whole message that you were sent and paste it here. Stomme finds the link.',
      label: 'Invitation',
      placeholder: 'Paste the message',
      invalid:
        'There is no complete invitation here. Copy the whole message, including the link that begins with stomme://join.',
      continue: 'Continue',
    },
    freeNote: 'Joining is free and needs no account.',
    privacyNote:
      'What you add to this home is stored on Stomme’s server and seen by its members. Your other homes stay private.',
    damaged: {
      title: 'The link could not be read',
      message:
        'Part of the link is missing or has been changed. Paste the whole message, or ask for a new invitation.',
    },
    noLongerValid:
      'The invitation has already been used, has been withdrawn or is more than seven days old. Ask for a new one.',
    stage: {
      invited: {
        title: 'You are invited',
        message:
          'Join to see the home’s entries and receipts and add your own. It is free. Join only if you know the sender.',
        action: 'Join the home',
      },
      member: {
        title: 'You are a member',
        message: 'Anything that has not reached this phone yet is fetched while Stomme is open.',
        action: 'Open the home',
      },
      inviter: {
        title: 'Your own invitation',
        message:
          'You already share this home. The link is for your co-owner to open on their phone.',
        action: 'OK',
      },
    },
    joining: 'Fetching the home',
    joined: {
      title: 'You have joined %{name}',
      message: 'The receipts are downloaded while Stomme is open.',
      question: 'Which owner are you?',
      owns: 'Owns %{share}',
      addMe: 'Add me as an owner',
    },
  },
  error: {
    unreachable:
      'The server cannot be reached. Everything on this phone is safe. Check your connection and try again.',
    memberLimit:
      'The home has as many members as it can have. Remove a member or withdraw an invitation first.',
    tooManyHomes: 'Too many homes have been shared from this network today. Try again tomorrow.',
  },
};
