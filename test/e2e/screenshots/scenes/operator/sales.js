import { FORM_STATES } from '../../states';
import { pressTab } from '../../steps';
import { createEmptyStore } from './setUp';

const openSales = pressTab('Sales');

export const SALES_SCENES = [
  {
    steps: [openSales],
    request: /\/sales$/,
    states: [...FORM_STATES, 'loading', 'error'],
  },
  { name: 'today', steps: [openSales, pressTab('Today')] },
  { name: 'month', steps: [openSales, pressTab('30 days')] },
  { name: 'newStore', setUp: createEmptyStore, steps: [openSales] },
].map(scene => ({ screen: 'Sales', ...scene }));
