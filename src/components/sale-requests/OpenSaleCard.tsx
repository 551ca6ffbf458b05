import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSaleRequestsQuery } from '../../hooks/useSaleRequests';
import { findMostUrgentSale } from '../../utils/saleProgress';
import { Button, Column } from '../ui';
import { SaleProgressCard } from './SaleProgressCard';

/** The member's most urgent open sale on Home. Renders nothing without one. */
export function OpenSaleCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openRequests =
    useSaleRequestsQuery().currentData?.filter(({ isOpen }) => isOpen) ?? [];
  const request = findMostUrgentSale(openRequests);
  if (!request) {
    return null;
  }
  return (
    <Column gap="none">
      <SaleProgressCard request={request} />
      {openRequests.length > 1 && (
        <Button
          label={t('saleRequests.seeAllOpen', { total: openRequests.length })}
          variant="plain"
          isCompact
          onPress={() => navigation.navigate('SaleRequests')}
        />
      )}
    </Column>
  );
}
