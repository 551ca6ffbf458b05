import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useOpenBuyTab } from '../../hooks/useOpenBuyTab';
import { SearchField } from '../search/SearchField';

/** Passes a search to the Buy tab and empties itself. It is opaque, because content scrolls beneath it. */
export function HomeSearch() {
  const openBuyTab = useOpenBuyTab();
  const [searchCount, setSearchCount] = useState(0);

  function openResults(query: string) {
    setSearchCount(searchCount + 1);
    openBuyTab({ query });
  }

  return (
    <View style={styles.bar}>
      <SearchField key={searchCount} onSearch={openResults} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginHorizontal: -spacing.page,
    marginVertical: -spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
    backgroundColor: colors.background,
  },
});
