import Link from 'lucide-react-native/icons/link';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';
import { parsePlate } from '../../../server/src/input-rules/plate';
import { CarArtwork } from '../../components/artwork';
import { LinkedCarCard } from '../../components/connected-car/LinkedCarCard';
import {
  FailureNotice,
  ListGroup,
  ListRow,
  PageHeading,
  Screen,
  SubmitButton,
} from '../../components/ui';
import { PlateField } from '../../components/vehicles/PlateField';
import { useConnectedCar } from '../../hooks/useConnectedCar';
import { useEstimateRequest } from '../../hooks/useEstimateRequest';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import type { RootScreenProps } from '../../navigation/types';

// In a shorter window the artwork would push the field's error and the manual route under the footer.
const MINIMUM_HEIGHT_FOR_ARTWORK = 740;

export function PlateEntryScreen({
  navigation,
}: RootScreenProps<'PlateEntry'>) {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const { activeLink, isSupported } = useConnectedCar();
  const { pricePlate, isLoading, error } = useEstimateRequest();
  const form = useForm({ defaultValues: { plate: '' } });
  const hasRoomForArtwork =
    useWindowDimensions().height >= MINIMUM_HEIGHT_FOR_ARTWORK;

  useEffect(() => {
    if (!isSupported) {
      navigation.replace('ManualEstimate');
    }
  }, [isSupported, navigation]);

  const submitPlate = form.handleSubmit(({ plate }) => {
    Keyboard.dismiss();
    requireSignIn(() => pricePlate(parsePlate(plate) ?? plate));
  });

  function openManualForm() {
    navigation.navigate('ManualEstimate', {
      plate: parsePlate(form.getValues('plate')) ?? undefined,
    });
  }

  return (
    <Screen
      title={t('estimate.plate.screenTitle')}
      footer={
        <>
          <FailureNotice error={error} />
          <SubmitButton
            label={t('estimate.plate.submit')}
            isBusy={isLoading}
            onPress={() => submitPlate()}
          />
        </>
      }
    >
      <PageHeading title={t('estimate.plate.title')} />
      {activeLink && <LinkedCarCard link={activeLink} />}
      {!activeLink && hasRoomForArtwork && (
        <CarArtwork bodyType="fastback" paint="silver" />
      )}
      <PlateField
        control={form.control}
        name="plate"
        hint={activeLink ? undefined : t('estimate.plate.hint')}
        onSubmit={submitPlate}
      />
      <ListGroup>
        <ListRow
          icon={ListChecks}
          tone="accent"
          title={t('estimate.plate.manual')}
          detail={t('estimate.plate.manualDetail')}
          onPress={openManualForm}
        />
        {!activeLink && (
          <ListRow
            icon={Link}
            tone="accent"
            title={t('connectedCar.link')}
            detail={t('estimate.plate.linkDetail')}
            onPress={() =>
              requireSignIn(() => navigation.navigate('ConnectedCar'))
            }
          />
        )}
      </ListGroup>
    </Screen>
  );
}
