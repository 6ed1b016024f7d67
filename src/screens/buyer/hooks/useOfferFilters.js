import { useState } from 'react';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';

const SEARCH_DELAY_MS = 300;

const DEFAULT_FILTERS = { category: null, collectNow: false };

/** Home's unsaved filters. `params` holds them with the debounced search text. */
export const useOfferFilters = () => {
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [searchText, setSearchText] = useState('');
  const trimmedText = searchText.trim();
  const debouncedText = useDebouncedValue(trimmedText, SEARCH_DELAY_MS);

  return {
    // Clearing the field takes effect without the delay.
    params: { ...filters, query: trimmedText && debouncedText },
    searchText,
    setSearchText,
    updateFilters: changes =>
      setFilters(current => ({ ...current, ...changes })),
    clearFilters: () => {
      setFilters(DEFAULT_FILTERS);
      setSearchText('');
    },
  };
};
