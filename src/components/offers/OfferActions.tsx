import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SaleRequest } from '../../services/api/generated';
import { Row, SubmitButton } from '../ui';
import { DecisionSheet, type Decision } from './DecisionSheet';

/** Accept and Decline. Rendered only while the offer is open, so its sheet closes when the offer expires. */
export function OfferActions(props: {
  request: SaleRequest;
  inspection: NonNullable<SaleRequest['inspection']>;
}) {
  const { t } = useTranslation();
  const [decision, setDecision] = useState<Decision | null>(null);
  return (
    <Row align="stretch">
      <SubmitButton
        label={t('offers.declined.action')}
        variant="secondary"
        style={styles.decline}
        onPress={() => setDecision('declined')}
      />
      <SubmitButton
        label={t('offers.accepted.action')}
        style={styles.accept}
        onPress={() => setDecision('accepted')}
      />
      {decision !== null && (
        <DecisionSheet
          {...props}
          decision={decision}
          onClose={() => setDecision(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  decline: { minWidth: '30%' },
  accept: { flex: 1 },
});
