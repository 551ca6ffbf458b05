import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import type { District } from '../../services/api/generated';
import { Column, Notice, SelectField, Sheet, Text, TextField } from '../ui';
import { AddressMap } from './AddressMap';
import type { AddressValue } from './addressValue';
import { DistrictSearch } from './DistrictSearch';
import { useDistrictLookup } from './useDistrictLookup';

interface AddressPickerProps {
  value: AddressValue;
  onChange(value: AddressValue): void;
  /** Shown at the district while none is chosen, and otherwise at the street detail. */
  errorMessage?: string;
  hasMap?: boolean;
}

export function AddressPicker({
  value,
  onChange,
  errorMessage,
  hasMap,
}: AddressPickerProps) {
  const { t } = useTranslation();
  const { localize } = useFormat();
  const lookup = useDistrictLookup(value, onChange);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [isMapAvailable, setIsMapAvailable] = useState(true);
  const hideMap = useCallback(() => setIsMapAvailable(false), []);
  const { district } = value;
  const isMapVisible = hasMap && isMapAvailable;

  function openSearch() {
    Keyboard.dismiss();
    setIsSearchOpen(true);
  }

  function closeSearchAfter(action: (selectedDistrict: District) => void) {
    return (selectedDistrict: District) => {
      action(selectedDistrict);
      setIsSearchOpen(false);
    };
  }

  return (
    <Column gap="lg">
      {isMapVisible && (
        <AddressMap
          pin={value.pin}
          onMovePin={lookup.movePin}
          onLocate={lookup.locateDevice}
          onUnavailable={hideMap}
        />
      )}
      {hasMap && !isMapAvailable && (
        <Notice tone="neutral" message={t('address.mapUnavailable')} />
      )}
      <Column gap="sm">
        <SelectField
          label={t('address.district')}
          value={district ? localize(district.fullName) : undefined}
          placeholder={t('address.districtPlaceholder')}
          errorMessage={district ? undefined : errorMessage}
          onPress={openSearch}
        />
        {lookup.status !== null && (
          <Text aria-live="polite" variant="caption" color="textSecondary">
            {t(`address.status.${lookup.status}`)}
          </Text>
        )}
      </Column>
      <TextField
        label={t('address.detail')}
        placeholder={t('address.detailPlaceholder')}
        value={value.detail}
        onChangeText={detail => onChange({ ...value, detail })}
        errorMessage={district ? errorMessage : undefined}
        autoComplete="street-address"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Sheet
        isVisible={isSearchOpen}
        title={t('address.search.title')}
        onClose={() => setIsSearchOpen(false)}
      >
        <DistrictSearch
          selectedCode={district?.code}
          nearbyDistricts={lookup.nearbyDistricts}
          onSelectNearby={closeSearchAfter(lookup.correctDistrict)}
          onSelectResult={closeSearchAfter(lookup.selectDistrict)}
        />
      </Sheet>
    </Column>
  );
}
