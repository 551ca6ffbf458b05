import BookOpen from 'lucide-react-native/icons/book-open';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TipCard } from '../../components/tips/TipCard';
import { TipListSkeleton } from '../../components/tips/TipSkeletons';
import {
  Chip,
  ChipGroup,
  Column,
  Divider,
  EmptyState,
  PageHeading,
  QueryView,
  Screen,
} from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';
import { useListTipsQuery, type Tip } from '../../services/api/generated';

const TOPIC_FILTERS = ['all', 'buying', 'selling'] as const;

export function TipsScreen({ navigation }: RootScreenProps<'Tips'>) {
  const { t } = useTranslation();
  const query = useListTipsQuery();
  const [topic, setTopic] = useState<Tip['topic'] | 'all'>('all');

  function renderTips(tips: Tip[]) {
    return tips.length > 0 ? (
      <Column gap="lg">
        {tips.map((tip, index) => (
          <Fragment key={tip.slug}>
            {index > 1 && <Divider />}
            <TipCard tip={tip} isFeatured={index === 0} />
          </Fragment>
        ))}
      </Column>
    ) : (
      <EmptyState
        icon={BookOpen}
        title={t('tips.emptyTitle')}
        detail={t('tips.emptyDetail')}
        action={{
          label: t('tips.action.marketPrice'),
          onPress: () => navigation.navigate('MarketPrice'),
        }}
      />
    );
  }

  return (
    <Screen title={t('tips.title')} onRefresh={query.refetch}>
      <Column>
        <PageHeading title={t('tips.headline')} />
        <ChipGroup>
          {TOPIC_FILTERS.map(filter => (
            <Chip
              key={filter}
              label={t(`tips.topic.${filter}`)}
              isSelected={filter === topic}
              onPress={() => setTopic(filter)}
            />
          ))}
        </ChipGroup>
      </Column>
      <QueryView query={query} skeleton={<TipListSkeleton />}>
        {({ items }) =>
          renderTips(
            items.filter(tip => topic === 'all' || tip.topic === topic),
          )
        }
      </QueryView>
    </Screen>
  );
}
