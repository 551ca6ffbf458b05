import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { renderApp } from '../../../../test/renderApp';
import { TextField } from '../TextField';

function NameField(props) {
  const [name, setName] = useState('');
  return (
    <TextField label="Name" value={name} onChangeText={setName} {...props} />
  );
}

function getFontFamily() {
  return StyleSheet.flatten(screen.getByLabelText('Name').props.style)
    .fontFamily;
}

it('keeps its font when Hangul composition starts', async () => {
  await renderApp({ element: <NameField /> });
  const initialFontFamily = getFontFamily();
  fireEvent.changeText(screen.getByLabelText('Name'), 'ㄱ');
  expect(getFontFamily()).toBe(initialFontFamily);
});

it('adds a Done button to an iOS number pad', async () => {
  await renderApp({ element: <NameField keyboardType="number-pad" /> });
  expect(screen.getByLabelText('Name')).toHaveProp(
    'inputAccessoryViewButtonLabel',
    'Done',
  );
});

it('announces its error to VoiceOver', async () => {
  await renderApp({ element: <NameField errorMessage="Enter your name." /> });
  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenCalledWith('Enter your name.', { queue: true });
});
