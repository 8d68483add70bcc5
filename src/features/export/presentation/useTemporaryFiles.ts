import { useEffect, useRef } from 'react';

import { useServices } from '@/infrastructure/services/useServices';

/** Returns a function that marks temporary files for deletion when the screen closes. */
export function useTemporaryFiles(): (temporaryFiles: readonly { uri: string }[]) => void {
  const { files } = useServices();
  const uris = useRef<string[]>([]);
  useEffect(
    () => () => {
      for (const uri of uris.current.splice(0)) files.deleteTemporaryFile(uri);
    },
    [files],
  );
  return (temporaryFiles) => void uris.current.push(...temporaryFiles.map(({ uri }) => uri));
}
