import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HashtagChips } from '../../components/listings/HashtagChips';
import { BudgetGrid } from '../../components/recommendations/BudgetGrid';
import { ClearViewsRow } from '../../components/recommendations/ClearViewsRow';
import {
  HashtagsSkeleton,
  PreferencesSkeleton,
} from '../../components/recommendations/PreferencesSkeleton';
import {
  ChipGroup,
  DiscardGuard,
  FailureNotice,
  ListGroup,
  PageHeading,
  QueryView,
  Screen,
  Section,
  SubmitButton,
} from '../../components/ui';
import { useToast } from '../../hooks/useToast';
import type { RootScreenProps } from '../../navigation/types';
import {
  useGetListingFiltersQuery,
  useGetPreferencesQuery,
  useSavePreferencesMutation,
  type Preferences,
} from '../../services/api/generated';

export function PreferencesScreen({
  navigation,
}: RootScreenProps<'Preferences'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const query = useGetPreferencesQuery();
  const filtersQuery = useGetListingFiltersQuery();
  const [savePreferences, saving] = useSavePreferencesMutation();
  const [draft, setDraft] = useState<Preferences | null>(null);

  async function saveDraft() {
    if (draft && !(await savePreferences({ preferences: draft })).error) {
      setDraft(null);
      showToast(t('recommendations.preferences.saved'));
      navigation.popTo('Tabs', { screen: 'Home' });
    }
  }

  function renderForm(preferences: Preferences) {
    return (
      <>
        <Section isCompact title={t('recommendations.preferences.budget')}>
          <BudgetGrid
            value={preferences.budgetKrw}
            onChange={budgetKrw => setDraft({ ...preferences, budgetKrw })}
          />
        </Section>
        <Section isCompact title={t('recommendations.preferences.hashtags')}>
          <QueryView query={filtersQuery} skeleton={<HashtagsSkeleton />}>
            {filters => (
              <ChipGroup>
                <HashtagChips
                  hashtags={filters.hashtags}
                  value={preferences.hashtags}
                  onChange={hashtags => setDraft({ ...preferences, hashtags })}
                />
              </ChipGroup>
            )}
          </QueryView>
        </Section>
        <ListGroup>
          <ClearViewsRow />
        </ListGroup>
      </>
    );
  }

  const footer = query.currentData && (
    <>
      <FailureNotice error={saving.error} />
      <SubmitButton
        label={t('common.save')}
        disabled={!draft}
        isBusy={saving.isLoading}
        onPress={saveDraft}
      />
    </>
  );

  return (
    <Screen title={t('recommendations.preferences.title')} footer={footer}>
      <PageHeading
        title={t('recommendations.preferences.headline')}
        detail={t('recommendations.preferences.detail')}
      />
      <QueryView query={query} skeleton={<PreferencesSkeleton />}>
        {savedPreferences => renderForm(draft ?? savedPreferences)}
      </QueryView>
      <DiscardGuard hasUnsavedInput={draft !== null} />
    </Screen>
  );
}
