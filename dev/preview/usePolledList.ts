import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 1000;

/** Polls a dev server endpoint. Returns null until it answers, and while it is unreachable. */
export function usePolledList<Item>(path: string): Item[] | null {
  const [items, setItems] = useState<Item[] | null>(null);
  useEffect(() => {
    const loadItems = () =>
      fetch(path)
        .then(response => (response.ok ? response.json() : null))
        .then(setItems, () => setItems(null));
    loadItems();
    const timer = setInterval(loadItems, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [path]);
  return items;
}
