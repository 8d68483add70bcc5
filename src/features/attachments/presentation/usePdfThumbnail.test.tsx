import { renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import type { Services } from '@/infrastructure/services/services';
import { ServicesContext } from '@/infrastructure/services/useServices';

import { usePdfThumbnail } from './usePdfThumbnail';

const services = {
  renderPdfThumbnail: async (uri) => (uri === 'damaged.pdf' ? null : `${uri}.jpg`),
} as Services;

function ServicesProvider({ children }: { children: ReactNode }) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

function renderThumbnail(uri: string) {
  return renderHook(usePdfThumbnail, { initialProps: uri, wrapper: ServicesProvider });
}

test('returns the image of the first page', async () => {
  const { result } = renderThumbnail('invoice.pdf');

  await waitFor(() => expect(result.current).toBe('invoice.pdf.jpg'));
});

test('does not return the previous image for a PDF that cannot be rendered', async () => {
  const { result, rerender } = renderThumbnail('invoice.pdf');
  await waitFor(() => expect(result.current).not.toBeNull());

  rerender('damaged.pdf');

  expect(result.current).toBeNull();
});
