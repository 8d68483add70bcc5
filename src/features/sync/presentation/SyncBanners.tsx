import type { ReactElement } from 'react';

import { DeletedElsewhereBanners } from './banners/DeletedElsewhereBanners';
import { MoveOfferBanner } from './banners/MoveOfferBanner';
import { ProblemBanner } from './banners/ProblemBanner';
import { ReadOnlyBanner } from './banners/ReadOnlyBanner';
import { SearchingBanner } from './banners/SearchingBanner';

/** Each banner renders nothing unless it applies. Questions come first. */
export function SyncBanners(): ReactElement {
  return (
    <>
      <DeletedElsewhereBanners />
      <MoveOfferBanner />
      <ReadOnlyBanner />
      <ProblemBanner />
      <SearchingBanner />
    </>
  );
}
