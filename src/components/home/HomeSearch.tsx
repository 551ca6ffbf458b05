import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { SearchField } from '../search/SearchField';

/** Passes a search to the Buy tab and empties itself. It is opaque, because content scrolls beneath it. */
export function HomeSearch() {
  const navigation = useNavigation();
  const [searchCount, setSearchCount] = useState(0);

  function openResults(query: string) {
    setSearchCount(searchCount + 1);
    navigation.navigate('Tabs', { screen: 'Buy', params: { query } });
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
