import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { GeoPoint } from '@/core/geo';
import { getPlaceSearchOptions } from '@/services/geocoding';

const DEBOUNCE_DELAY_MS = 200;

export function usePlaceSearch(origin: GeoPoint | null) {
  const [text, setText] = useState('');
  const [searchedText, setSearchedText] = useState('');
  const trimmedText = text.trim();

  useEffect(() => {
    const timer = setTimeout(() => setSearchedText(trimmedText), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [trimmedText]);

  const query = useQuery({
    ...getPlaceSearchOptions(searchedText, origin),
    enabled: searchedText !== '',
    placeholderData: searchedText ? keepPreviousData : undefined,
  });
  const isCurrent = searchedText === trimmedText && !query.isPlaceholderData;

  return { text, setText, hasText: trimmedText !== '', searchedText, query, isCurrent };
}
