import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { parsePlate } from '../../../server/src/input-rules/plate';
import {
  ListGroup,
  ListRow,
  PageHeading,
  Screen,
  SubmitButton,
} from '../../components/ui';
import { PlateField } from '../../components/vehicles/PlateField';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { useIsSignedIn } from '../../hooks/useStore';
import type { RootScreenProps } from '../../navigation/types';

const REPORT_TOPICS = [
  { topic: 'ownership', icon: ShieldCheck },
  { topic: 'accidents', icon: TriangleAlert },
  { topic: 'maintenance', icon: Wrench },
  { topic: 'inspections', icon: ClipboardCheck },
] as const;

export function HistoryLookupScreen({
  navigation,
}: RootScreenProps<'HistoryLookup'>) {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const isSignedIn = useIsSignedIn();
  const form = useForm({ defaultValues: { plate: '' } });

  const submitPlate = form.handleSubmit(({ plate }) => {
    Keyboard.dismiss();
    requireSignIn(() =>
      navigation.navigate('HistoryReport', {
        plate: parsePlate(plate) ?? plate,
      }),
    );
  });

  return (
    <Screen
      footer={
        <SubmitButton
          label={t('history.lookup.submit')}
          onPress={() => submitPlate()}
        />
      }
    >
      <PageHeading
        overline={t('history.lookup.title')}
        title={t('history.lookup.headline')}
      />
      <PlateField
        control={form.control}
        name="plate"
        hint={isSignedIn ? undefined : t('history.lookup.guestHint')}
        onSubmit={submitPlate}
      />
      <ListGroup title={t('history.lookup.contents')}>
        {REPORT_TOPICS.map(({ topic, icon }) => (
          <ListRow
            key={topic}
            icon={icon}
            tone="accent"
            title={t(`history.${topic}`)}
            detail={t(`history.lookup.${topic}`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
