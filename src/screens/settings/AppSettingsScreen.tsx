import { useTranslation } from 'react-i18next';
import { LanguageRow } from '../../components/settings/LanguageRow';
import { PermissionList } from '../../components/settings/PermissionList';
import { ListGroup, Screen } from '../../components/ui';

export function AppSettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <ListGroup>
        <LanguageRow />
      </ListGroup>
      <PermissionList />
    </Screen>
  );
}
