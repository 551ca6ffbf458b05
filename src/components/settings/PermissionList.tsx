import BookUser from 'lucide-react-native/icons/book-user';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mic from 'lucide-react-native/icons/mic';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import {
  PERMISSION_NAMES,
  usePermissionStates,
} from '../../hooks/usePermissionStates';
import { useDeviceAdapters } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import {
  Badge,
  Column,
  ListGroup,
  ListRow,
  Section,
  Skeleton,
  Text,
} from '../ui';

const ICONS = {
  photoLibrary: Images,
  camera: Camera,
  phone: Phone,
  contacts: BookUser,
  microphone: Mic,
  location: MapPin,
};

const STATE_TONES = {
  granted: 'positive',
  limited: 'accent',
  requestable: 'neutral',
  blocked: 'warning',
  notRequired: 'positive',
  unavailable: 'neutral',
} as const;

const EXPLAINED_STATES = ['requestable', 'notRequired'] as const;

export function PermissionList() {
  const { t } = useTranslation();
  const { permissions } = useDeviceAdapters();
  const showToast = useToast();
  const states = usePermissionStates();

  async function openSystemSettings() {
    try {
      await permissions.openSettings();
    } catch {
      showToast(t('settings.permissions.cannotOpen'), 'negative');
    }
  }

  return (
    <Section
      title={t('settings.permissions.title')}
      detail={t('settings.permissions.detail')}
    >
      <ListGroup>
        {PERMISSION_NAMES.map(name => {
          const state = states[name];
          return (
            <ListRow
              key={name}
              icon={ICONS[name]}
              title={t(`settings.permissionNames.${name}`)}
              detail={t(`settings.permissionPurposes.${name}`)}
              badge={
                state ? (
                  <Badge
                    label={t(`settings.permissionStates.${state}`)}
                    tone={STATE_TONES[state]}
                  />
                ) : (
                  <Skeleton width={64} height={23} radius="full" />
                )
              }
              onPress={openSystemSettings}
            />
          );
        })}
      </ListGroup>
      <Column gap="xs">
        {EXPLAINED_STATES.filter(state =>
          Object.values(states).includes(state),
        ).map(state => (
          <Text key={state} variant="caption" color="textTertiary">
            {t(`settings.permissionNotes.${state}`)}
          </Text>
        ))}
      </Column>
    </Section>
  );
}
