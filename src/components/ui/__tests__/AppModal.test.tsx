import { fireEvent, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';
import { renderApp } from '../../../../test/renderApp';
import { useToast } from '../../../hooks/useToast';
import { AppModal } from '../AppModal';
import { Button } from '../Button';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));

function SavingModal() {
  const showToast = useToast();
  const [isVisible, setIsVisible] = useState(true);
  return (
    <AppModal isVisible={isVisible} onClose={() => setIsVisible(false)}>
      <Button label="Save" onPress={() => showToast('Saved')} />
    </AppModal>
  );
}

async function showToastFromModal() {
  await renderApp({ element: <SavingModal /> });
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  return screen.UNSAFE_getByType(Modal);
}

it('displays the toast inside an open modal, and only there', async () => {
  const modal = await showToastFromModal();
  expect(screen.getAllByText('Saved')).toEqual([
    within(modal).getByText('Saved'),
  ]);
});

it('keeps the toast on screen when the modal closes', async () => {
  const modal = await showToastFromModal();
  fireEvent(modal, 'requestClose');
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});
