import Check from 'lucide-react-native/icons/check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/theme';
import type { Diagnosis } from '../../services/api/generated';
import { Column, Row, Text } from '../ui';
import { RingGauge } from './RingGauge';

export const RESULT_APPEARANCES = {
  pass: { tone: 'positive', icon: Check },
  repaired: { tone: 'warning', icon: Wrench },
  replaced: { tone: 'accent', icon: RefreshCw },
} as const;

/** The ring of passed items beside the count of each result. */
export function DiagnosisScore({
  diagnosis: { itemTotal, passedCount, repairedCount, replacedCount },
}: {
  diagnosis: Omit<Diagnosis, 'categories'>;
}) {
  const { t } = useTranslation();
  const counts = [
    ['pass', passedCount],
    ['repaired', repairedCount],
    ['replaced', replacedCount],
  ] as const;
  return (
    <Row
      accessible
      role="img"
      aria-label={t('carDetail.diagnosis.summary', {
        itemTotal,
        passedCount,
        repairedCount,
        replacedCount,
      })}
      gap="page"
      justify="center"
      canWrap
    >
      <RingGauge
        size={116}
        arcs={[
          { fraction: 1, color: 'accent' },
          {
            fraction: (passedCount + repairedCount) / itemTotal,
            color: 'warning',
          },
          { fraction: passedCount / itemTotal, color: 'positive' },
        ]}
      >
        <Text variant="headline" hasFigures>
          {passedCount}
        </Text>
        <Text variant="label" color="textSecondary" hasFigures>
          {`/${itemTotal}`}
        </Text>
      </RingGauge>
      <Column style={styles.legend}>
        {counts.map(([result, count]) => {
          const { tone, icon: ResultIcon } = RESULT_APPEARANCES[result];
          return (
            <Row key={result}>
              <ResultIcon size={14} strokeWidth={2.5} color={colors[tone]} />
              <Text variant="label" color="textSecondary" style={styles.name}>
                {t(`carDetail.diagnosis.${result}`)}
              </Text>
              <Text variant="bodyStrong" hasFigures>
                {count}
              </Text>
            </Row>
          );
        })}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { flexGrow: 1 },
  name: { flexGrow: 1 },
});
