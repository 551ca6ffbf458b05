import { useFormat } from '../../hooks/useFormat';
import type { Hashtag, HashtagCode } from '../../services/api/generated';
import { toggleItem } from '../../services/api/listingCriteria';
import { Chip } from '../ui';

interface HashtagChipsProps {
  hashtags: Hashtag[];
  value: HashtagCode[] | undefined;
  isSubtle?: boolean;
  onChange(value: HashtagCode[]): void;
}

/** The children of a ChipRow or a ChipGroup. */
export function HashtagChips({
  hashtags,
  value,
  isSubtle,
  onChange,
}: HashtagChipsProps) {
  const { localize } = useFormat();
  return hashtags.map(({ code, name }) => (
    <Chip
      key={code}
      role="checkbox"
      isSubtle={isSubtle}
      label={`#${localize(name)}`}
      isSelected={value?.includes(code)}
      onPress={() => onChange(toggleItem(value, code))}
    />
  ));
}
