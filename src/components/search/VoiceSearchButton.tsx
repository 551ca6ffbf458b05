import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { Button, Column, EmptyState, IconButton, Sheet, Text } from '../ui';
import { ListeningIndicator } from './ListeningIndicator';
import { useVoiceSearch } from './useVoiceSearch';

export function VoiceSearchButton({
  onResult,
}: {
  onResult(text: string): void;
}) {
  const { t } = useTranslation();
  const { status, transcript, startListening, closeSearch, openSettings } =
    useVoiceSearch(onResult);

  const footer = (
    <>
      {status === 'denied' && (
        <Button label={t('common.openSettings')} onPress={openSettings} />
      )}
      {status === 'noMatch' && (
        <Button label={t('search.voice.retry')} onPress={startListening} />
      )}
      <Button
        variant="secondary"
        label={t(
          status === 'listening' ? 'common.cancel' : 'search.voice.typeInstead',
        )}
        onPress={closeSearch}
      />
    </>
  );

  return (
    <>
      <IconButton
        icon={Mic}
        label={t('search.voice.title')}
        color="onAccent"
        background="accent"
        onPress={startListening}
      />
      {status !== 'idle' && (
        <Sheet
          isVisible
          title={t('search.voice.title')}
          onClose={closeSearch}
          footer={footer}
        >
          {status === 'listening' ? (
            <Column align="center" gap="xxl" style={styles.listening}>
              <ListeningIndicator />
              <Column gap="sm" aria-live="polite">
                <Text variant="overline" isCentered>
                  {t('search.voice.listening')}
                </Text>
                <Text
                  variant="title"
                  color={transcript ? 'text' : 'textSecondary'}
                  isCentered
                >
                  {transcript || t('search.voice.example')}
                </Text>
              </Column>
            </Column>
          ) : (
            <EmptyState
              icon={status === 'noMatch' ? Mic : MicOff}
              tone="warning"
              title={t(`search.voice.${status}.title`)}
              detail={t(`search.voice.${status}.detail`)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  listening: { paddingVertical: spacing.section },
});
