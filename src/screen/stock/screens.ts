import type { Screens } from '@/src/types/routes';
import { ProductEditor } from './form/ProductEditor';
import { PriceChange } from './PriceChange';
import { ProductPage } from './ProductPage';
import { StockCount } from './StockCount';
import { StockTab } from './StockTab';

export const stockScreens = {
  Stock: StockTab,
  ProductEditor,
  ProductPage,
  StockCount,
  PriceChange,
} satisfies Screens;
