import { fireEvent, screen } from '@testing-library/react-native';
import { responses } from '../../../../test/fixtures/responses';
import { renderApp, settleRequests } from '../../../../test/renderApp';
import { createI18n } from '../../../locales';

const { t } = createI18n('en');

async function pressButton(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await settleRequests();
}

function queryConfirmation() {
  return screen.queryByText(t('deletion.confirm.title'), {
    includeHiddenElements: true,
  });
}

async function expireSessionInSheet() {
  await renderApp({
    route: { name: 'DataDeletion' },
    hasTabsBeneath: false,
    isSignedIn: true,
    responses: {
      ...responses,
      'POST /me/deletion': () => ({
        status: 401,
        data: { code: 'unauthenticated', message: 'Sign in.' },
      }),
    },
  });
  await settleRequests();
  await pressButton(t('deletion.request'));
  expect(queryConfirmation()).not.toBeNull();
  await pressButton(t('deletion.confirm.action'));
}

it('does not cover Sign in when its request is answered with 401', async () => {
  await expireSessionInSheet();
  expect(screen.getByText(t('accounts.recipient.submit'))).toBeOnTheScreen();
  expect(queryConfirmation()).toBeNull();
});
