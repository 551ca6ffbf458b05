import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ListGroup, ListRow, Screen } from '../../components/ui';
import {
  FONT_CREDITS,
  getLicenseUrl,
  LIBRARY_CREDITS,
  LICENSE_IDS,
  type Credit,
} from '../../constants/licenses';
import { useToast } from '../../hooks/useToast';

function renderCredit([name, license, copyright]: Credit) {
  return (
    <ListRow key={name} title={name} detail={`${license} · © ${copyright}`} />
  );
}

export function LicensesScreen() {
  const { t } = useTranslation();
  const showToast = useToast();

  function openLicense(licenseId: string) {
    const url = getLicenseUrl(licenseId);
    Linking.openURL(url).catch(() =>
      showToast(t('settings.licenses.cannotOpen', { url }), 'negative'),
    );
  }

  return (
    <Screen title={t('settings.licenses.title')}>
      <ListGroup title={t('settings.licenses.data')}>
        <ListRow
          title={t('settings.licenses.prices')}
          detail={t('settings.licenses.pricesDetail')}
        />
        <ListRow
          title={t('settings.licenses.districts')}
          detail={t('settings.licenses.districtsDetail')}
        />
      </ListGroup>
      <ListGroup title={t('settings.licenses.fonts')}>
        {FONT_CREDITS.map(renderCredit)}
      </ListGroup>
      <ListGroup title={t('settings.licenses.libraries')}>
        {LIBRARY_CREDITS.map(renderCredit)}
      </ListGroup>
      <ListGroup title={t('settings.licenses.texts')}>
        {LICENSE_IDS.map(licenseId => (
          <ListRow
            key={licenseId}
            title={licenseId}
            onPress={() => openLicense(licenseId)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
