import { useEffect, useState } from 'react';
import type { TabParamList } from '../navigation/types';
import type { ListingCriteria } from '../services/api/listingPagesApi';
import { normalizeCriteria } from '../services/api/listingCriteria';
import { useAppSelector } from './useStore';

const TYPING_DELAY_MS = 400;

function toCriteria({ model, year, query }: TabParamList['Buy'] = {}) {
  return normalizeCriteria({
    query,
    models: model ? [model] : [],
    minYear: year,
    maxYear: year,
  });
}

/** The Buy tab's search. New route `params` replace it; a press on the tab, which has none, keeps it. */
export function useListingCriteria(params: TabParamList['Buy']) {
  const offlineCriteria = useAppSelector(state =>
    state.network.isOffline ? state.listingSearch.lastCriteria : null,
  );
  const [criteria, setCriteria] = useState(() =>
    !params && offlineCriteria ? offlineCriteria : toCriteria(params),
  );
  const [appliedParams, setAppliedParams] = useState(params);
  const [typedText, setTypedText] = useState<string | null>(null);
  // The search field is uncontrolled: a new key remounts it with `criteria.query`.
  const [searchFieldKey, setSearchFieldKey] = useState(0);

  function updateCriteria(changes: ListingCriteria) {
    setCriteria(previous => normalizeCriteria({ ...previous, ...changes }));
  }

  function replaceCriteria(nextCriteria: ListingCriteria) {
    setCriteria(normalizeCriteria(nextCriteria));
    setTypedText(null);
    setSearchFieldKey(key => key + 1);
  }

  if (params && params !== appliedParams) {
    setAppliedParams(params);
    replaceCriteria(toCriteria(params));
  }

  useEffect(() => {
    if (typedText !== null) {
      const timer = setTimeout(
        () => updateCriteria({ query: typedText }),
        TYPING_DELAY_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [typedText]);

  return {
    criteria,
    searchFieldKey,
    setTypedText,
    updateCriteria,
    replaceCriteria,
  };
}
