import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import type { RootStackParamList } from '../../navigation/types';
import type { Tip } from '../../services/api/generated';
import { Card, Column, Text, Touchable } from '../ui';
import { TipCover } from './TipCover';

/** "Buying · 2 min read" */
export function TipOverline({ tip }: { tip: Tip }) {
  const { t } = useTranslation();
  const minutes = tip.readingMinutes[useFormat().language];
  return (
    <Text variant="overline">
      {`${t(`tips.topic.${tip.topic}`)} · ${t('tips.readingTime', { minutes })}`}
    </Text>
  );
}

/** Opens the article. A row with a thumbnail, or with `isFeatured` a card with a banner. */
export function TipCard({
  tip,
  isFeatured,
}: {
  tip: Tip;
  isFeatured?: boolean;
}) {
  const { localize } = useFormat();
  const navigation =
    useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const openArticle = () => navigation.push('TipArticle', { slug: tip.slug });
  const caption = (
    <>
      <TipOverline tip={tip} />
      <Text variant={isFeatured ? 'title' : 'subtitle'}>
        {localize(tip.title)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {localize(tip.summary)}
      </Text>
    </>
  );
  return isFeatured ? (
    <Card isLarge isFlush onPress={openArticle}>
      <TipCover cover={tip.cover} isWide />
      <Column gap="xs" style={styles.caption}>
        {caption}
      </Column>
    </Card>
  ) : (
    <Touchable onPress={openArticle} style={styles.row}>
      <Column isFlexible gap="xs">
        {caption}
      </Column>
      <TipCover cover={tip.cover} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  caption: { padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
});
