import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';
import { TipActionButton } from '../../components/tips/TipActionButton';
import { TipBody } from '../../components/tips/TipBody';
import { TipCard, TipOverline } from '../../components/tips/TipCard';
import { TipCover } from '../../components/tips/TipCover';
import { TipArticleSkeleton } from '../../components/tips/TipSkeletons';
import {
  Card,
  Column,
  Divider,
  EmptyState,
  PageHeading,
  QueryView,
  Screen,
  Section,
  Text,
} from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import type { RootScreenProps } from '../../navigation/types';
import { useListTipsQuery, type Tip } from '../../services/api/generated';

function Article({ tip, tips }: { tip: Tip; tips: Tip[] }) {
  const { t } = useTranslation();
  const { language, localize, formatDate } = useFormat();
  const topicTips = tips.filter(({ topic }) => topic === tip.topic);
  const nextTip = topicTips[(topicTips.indexOf(tip) + 1) % topicTips.length];
  return (
    <>
      <Card isLarge isFlush>
        <TipCover cover={tip.cover} isWide />
      </Card>
      <Column gap="sm">
        <TipOverline tip={tip} />
        <PageHeading
          title={localize(tip.title)}
          detail={localize(tip.summary)}
        />
        <Text variant="caption" color="textTertiary">
          {formatDate(tip.publishedAt, 'date')}
        </Text>
      </Column>
      <Column gap="sm">
        <Divider />
        <TipBody blocks={tip.blocks[language]} />
      </Column>
      <TipActionButton action={tip.action} />
      {nextTip && nextTip !== tip && (
        <>
          <Divider />
          <Section title={t('tips.readNext')} isCompact>
            <TipCard tip={nextTip} />
          </Section>
        </>
      )}
    </>
  );
}

export function TipArticleScreen({
  navigation,
  route,
}: RootScreenProps<'TipArticle'>) {
  const { t } = useTranslation();
  const query = useListTipsQuery();
  return (
    <Screen title={t('tips.title')}>
      <QueryView query={query} skeleton={<TipArticleSkeleton />}>
        {({ items }) => {
          const tip = items.find(({ slug }) => slug === route.params.slug);
          return tip ? (
            <Article tip={tip} tips={items} />
          ) : (
            <EmptyState
              icon={BookOpen}
              title={t('tips.missingTitle')}
              detail={t('tips.missingDetail')}
              action={{
                label: t('tips.seeAll'),
                onPress: () => navigation.popTo('Tips'),
              }}
            />
          );
        }}
      </QueryView>
    </Screen>
  );
}
