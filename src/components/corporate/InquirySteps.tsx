import Handshake from 'lucide-react-native/icons/handshake';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../ui';

const STEPS = [
  { name: 'send', icon: Send },
  { name: 'call', icon: PhoneCall },
  { name: 'agree', icon: Handshake },
] as const;

export function InquirySteps() {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('corporate.steps.title')}>
      {STEPS.map(({ name, icon }) => (
        <ListRow key={name} icon={icon} title={t(`corporate.steps.${name}`)} />
      ))}
    </ListGroup>
  );
}
