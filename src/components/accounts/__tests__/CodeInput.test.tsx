import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../../test/renderApp';
import { CodeInput } from '../CodeInput';

it.each([
  ['keeps the leading zero of a pasted code', '', '012 345', '012345'],
  ['replaces a partial code with a pasted one', '98', '98012345', '012345'],
  ['starts again when a digit follows a full code', '987654', '9876540', '0'],
])('%s', async (_title, value, text, expectedCode) => {
  const onChange = jest.fn();
  await renderApp({
    element: <CodeInput value={value} isInvalid={false} onChange={onChange} />,
  });
  fireEvent.changeText(screen.getByLabelText('Verification code'), text);
  expect(onChange).toHaveBeenCalledWith(expectedCode);
});
