import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FilterBar } from '../../components/listings/filters/FilterBar';
import { ListingResults } from '../../components/listings/ListingResults';
import { SearchField } from '../../components/search/SearchField';
import { Column, IconButton, Row, Screen } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useListingCriteria } from '../../hooks/useListingCriteria';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import type { TabParamList } from '../../navigation/types';

export function BuyScreen({
  route,
}: BottomTabScreenProps<TabParamList, 'Buy'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const {
    criteria,
    searchFieldKey,
    setTypedText,
    updateCriteria,
    replaceCriteria,
  } = useListingCriteria(route.params);
  const resetCriteria = () => replaceCriteria({ sort: criteria.sort });

  const header = (
    <Column gap="xs" style={styles.header}>
      <Row>
        <Column isFlexible>
          <SearchField
            key={searchFieldKey}
            defaultValue={criteria.query}
            onChangeText={setTypedText}
            onSearch={query => replaceCriteria({ ...criteria, query })}
          />
        </Column>
        <IconButton
          icon={Heart}
          label={t('listings.favorites.title')}
          onPress={() => requireSignIn(() => navigation.navigate('Favorites'))}
        />
      </Row>
      <FilterBar
        criteria={criteria}
        onApply={replaceCriteria}
        onReset={resetCriteria}
      />
    </Column>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <ListingResults
        criteria={criteria}
        onChange={updateCriteria}
        onReset={resetCriteria}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.page, paddingTop: spacing.sm },
});
