import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { useEnsurePermission } from '../../hooks/usePermission';
import { useDeviceAdapters } from '../../hooks/useServices';
import {
  useLazyListNearbyDistrictsQuery,
  type District,
} from '../../services/api/generated';
import type { Coordinates } from '../../services/device/types';
import type { AddressValue } from './addressValue';

type LookupStatus =
  'locating' | 'suggested' | 'refused' | 'noFix' | 'outOfArea' | 'failed';

/** Sets the district and the pin of `value`, from the device's position on mount when it has no district. */
export function useDistrictLookup(
  value: AddressValue,
  onChange: (value: AddressValue) => void,
) {
  const { location } = useDeviceAdapters();
  const ensurePermission = useEnsurePermission();
  const [listNearbyDistricts] = useLazyListNearbyDistrictsQuery();
  const [status, setStatus] = useState<LookupStatus | null>(null);
  const [nearbyDistricts, setNearbyDistricts] = useState<District[]>([]);

  // A lookup ends after later renders, and must keep the street detail typed in the meantime.
  const latestProps = useRef({ value, onChange });
  useLayoutEffect(() => {
    latestProps.current = { value, onChange };
  });
  const updateValue = (changes: Partial<AddressValue>) =>
    latestProps.current.onChange({ ...latestProps.current.value, ...changes });

  const latestLookupId = useRef(0);
  /** Supersedes any pending lookup, and returns a check of whether this one is still the latest. */
  function startLookup(initialStatus: LookupStatus | null): () => boolean {
    const lookupId = ++latestLookupId.current;
    setStatus(initialStatus);
    return () => lookupId === latestLookupId.current;
  }

  async function resolveDistrict(pin: Coordinates, source: 'device' | 'map') {
    const isLatest = startLookup('locating');
    const districts = await listNearbyDistricts(pin, true)
      .unwrap()
      .then(
        response => response.districts,
        () => null,
      );
    if (!isLatest()) {
      return;
    }
    if (districts === null || districts.length === 0) {
      return setStatus(districts === null ? 'failed' : 'outOfArea');
    }
    setNearbyDistricts(districts);
    setStatus(source === 'device' ? 'suggested' : null);
    updateValue({ pin, district: districts[0] });
  }

  async function locateDevice() {
    const isLatest = startLookup('locating');
    const isPermitted = await ensurePermission('location');
    const position = isPermitted ? await location.getCurrentPosition() : null;
    if (!isLatest()) {
      return;
    }
    if (position === null) {
      return setStatus(isPermitted ? 'noFix' : 'refused');
    }
    await resolveDistrict(position, 'device');
  }

  const prefillDistrict = useEffectEvent(() => {
    if (value.district === null) {
      locateDevice();
    }
  });
  useEffect(() => {
    const lookupId = latestLookupId;
    prefillDistrict();
    return () => {
      lookupId.current++;
    };
  }, []);

  return {
    status,
    nearbyDistricts,
    locateDevice,
    movePin: (pin: Coordinates) => resolveDistrict(pin, 'map'),
    /** Keeps the pin: the nearest centre can be that of a neighboring district. */
    correctDistrict(district: District) {
      startLookup(null);
      updateValue({ district });
    },
    selectDistrict(district: District) {
      startLookup(null);
      if (district.code !== value.district?.code) {
        setNearbyDistricts([]);
        updateValue({
          district,
          pin: { lat: district.lat, lng: district.lng },
        });
      }
    },
  };
}
