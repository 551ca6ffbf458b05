import MapPinned from 'lucide-react-native/icons/map-pinned';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAXIMUM_DISTRICT_QUERY_LENGTH } from '../../../server/src/input-rules/address';
import { colors, sizes, spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import {
  useSearchDistrictsQuery,
  type District,
} from '../../services/api/generated';
import {
  Column,
  EmptyState,
  OptionRow,
  QueryView,
  Skeleton,
  Text,
  TextField,
} from '../ui';

interface DistrictSearchProps {
  selectedCode: string | undefined;
  nearbyDistricts: District[];
  onSelectNearby(district: District): void;
  onSelectResult(district: District): void;
}

export function DistrictSearch({
  selectedCode,
  nearbyDistricts,
  onSelectNearby,
  onSelectResult,
}: DistrictSearchProps) {
  const { t } = useTranslation();
  const { localize } = useFormat();
  const [text, setText] = useState('');
  const query = text.trim().slice(0, MAXIMUM_DISTRICT_QUERY_LENGTH);
  const search = useSearchDistrictsQuery({ query }, { skip: query === '' });

  function renderDistricts(
    districts: District[],
    onSelect: (district: District) => void,
  ) {
    return (
      <Column gap="xs" role="radiogroup" aria-label={t('address.district')}>
        {districts.map(district => (
          <OptionRow
            key={district.code}
            label={localize(district.fullName)}
            isSelected={district.code === selectedCode}
            onPress={() => onSelect(district)}
          />
        ))}
      </Column>
    );
  }

  function renderSuggestions() {
    return nearbyDistricts.length === 0 ? (
      <EmptyState
        icon={MapPinned}
        title={t('address.search.promptTitle')}
        detail={t('address.search.promptDetail')}
      />
    ) : (
      <Column gap="sm">
        <Text role="heading" variant="overline" color="textTertiary">
          {t('address.search.nearby')}
        </Text>
        {renderDistricts(nearbyDistricts, onSelectNearby)}
      </Column>
    );
  }

  return (
    <Column gap="lg" style={styles.search}>
      <TextField
        label={t('address.districtPlaceholder')}
        isLabelHidden
        placeholder={t('address.search.placeholder')}
        leading={<Search size={18} color={colors.textSecondary} />}
        value={text}
        onChangeText={setText}
        autoFocus={nearbyDistricts.length === 0}
        autoCorrect={false}
        returnKeyType="search"
      />
      {query === '' ? (
        renderSuggestions()
      ) : (
        <QueryView
          // The previous results stay visible between keystrokes.
          query={{
            ...search,
            currentData: search.isFetching ? search.data : search.currentData,
          }}
          skeleton={[0, 1, 2].map(index => (
            <Skeleton key={index} height={sizes.control} />
          ))}
        >
          {({ districts }) =>
            districts.length === 0 ? (
              <EmptyState
                icon={SearchX}
                title={t('address.search.emptyTitle')}
                detail={t('address.search.emptyDetail')}
              />
            ) : (
              renderDistricts(districts, onSelectResult)
            )
          }
        </QueryView>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The minimum height keeps the field in place while the number of results changes.
  search: { minHeight: 420, paddingTop: spacing.xs },
});
