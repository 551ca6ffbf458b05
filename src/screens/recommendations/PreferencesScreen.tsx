import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HashtagChips } from '../../components/listings/HashtagChips';
import { BudgetChips } from '../../components/recommendations/BudgetChips';
import { ClearViewsRow } from '../../components/recommendations/ClearViewsRow';
import {
  ChipGroup,
  DiscardGuard,
  FailureNotice,
  ListGroup,
  PageHeading,
  QueryView,
  Screen,
  Section,
  Skeleton,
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
          <BudgetChips
            value={preferences.budgetKrw}
            onChange={budgetKrw => setDraft({ ...preferences, budgetKrw })}
          />
        </Section>
        <Section isCompact title={t('recommendations.preferences.hashtags')}>
          <QueryView query={filtersQuery} skeleton={<Skeleton height={168} />}>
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

  const footer = (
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
  const skeleton = (
    <>
      <Skeleton height={20} width={96} />
      <Skeleton height={124} />
      <Skeleton height={20} width={160} />
      <Skeleton height={168} />
    </>
  );

  return (
    <Screen title={t('recommendations.preferences.title')} footer={footer}>
      <PageHeading
        title={t('recommendations.preferences.headline')}
        detail={t('recommendations.preferences.detail')}
      />
      <QueryView query={query} skeleton={skeleton}>
        {savedPreferences => renderForm(draft ?? savedPreferences)}
      </QueryView>
      <DiscardGuard hasUnsavedInput={draft !== null} />
    </Screen>
  );
}
