import { useTranslation } from 'react-i18next';
import { BrandMark } from '../artwork/BrandMark';
import { Row, Text } from '../ui';

export function Wordmark() {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <BrandMark />
      <Text variant="title">{t('home.wordmark')}</Text>
    </Row>
  );
}
