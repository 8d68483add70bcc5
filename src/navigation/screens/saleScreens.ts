import { SaleDetailsScreen } from '@/features/sale/presentation/forms/SaleDetailsScreen';
import { TaxConstantsScreen } from '@/features/sale/presentation/forms/TaxConstantsScreen';
import { SaleScreen } from '@/features/sale/presentation/overview/SaleScreen';
import { SalePdfPreviewScreen } from '@/features/sale/presentation/pdf/SalePdfPreviewScreen';
import { SalePdfScreen } from '@/features/sale/presentation/pdf/SalePdfScreen';
import { SaleReviewScreen } from '@/features/sale/presentation/review/SaleReviewScreen';
import { SaleComparisonScreen } from '@/features/sale/presentation/SaleComparisonScreen';
import { SaleGainScreen } from '@/features/sale/presentation/SaleGainScreen';
import { SaleYearScreen } from '@/features/sale/presentation/year/SaleYearScreen';

import { createDetailOptions, createFormOptions } from '../screenOptions';

export const saleScreens = {
  Sale: { screen: SaleScreen, options: createDetailOptions('sale.title') },
  SaleYear: { screen: SaleYearScreen },
  SaleGain: { screen: SaleGainScreen, options: createDetailOptions('sale.gain.title') },
  SaleComparison: {
    screen: SaleComparisonScreen,
    options: createDetailOptions('sale.comparison.title'),
  },
  SaleDetails: { screen: SaleDetailsScreen, options: createFormOptions('sale.details.title') },
  TaxConstants: { screen: TaxConstantsScreen, options: createFormOptions('sale.constants.title') },
  SaleReview: { screen: SaleReviewScreen, options: createDetailOptions('sale.review.title') },
  SalePdf: { screen: SalePdfScreen, options: createDetailOptions('sale.pdf.title') },
  SalePdfPreview: {
    screen: SalePdfPreviewScreen,
    options: createDetailOptions('sale.pdf.previewTitle'),
  },
};
