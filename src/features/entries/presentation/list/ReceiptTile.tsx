import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { listAttachments } from '@/features/attachments/data/listAttachments';
import { AttachmentThumbnail } from '@/features/attachments/presentation/AttachmentThumbnail';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { ICON_TILE_SIZE } from '@/infrastructure/theme/metrics';
import { useLedgerQuery } from '@/ledger/useLedger';

const SIZE = { width: ICON_TILE_SIZE, height: ICON_TILE_SIZE };

/** The first receipt's thumbnail, which tells entries without any text apart, or else `icon`. */
export function ReceiptTile({ entryId, icon }: { entryId: string; icon: IconName }): ReactElement {
  const home = useCurrentHome();
  const [attachment] = useLedgerQuery(listAttachments, home.id, { purpose: 'entry', entryId });
  return (
    <View style={styles.tile}>
      {attachment ? (
        <AttachmentThumbnail attachment={attachment} size={SIZE} />
      ) : (
        <IconTile name={icon} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignSelf: 'flex-start' } });
