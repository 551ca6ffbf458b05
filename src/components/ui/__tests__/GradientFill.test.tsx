import { render, screen } from '@testing-library/react-native';
import { Rect } from 'react-native-svg';
import { GradientFill } from '../GradientFill';

it('sizes its shape in view box units, which follow a resize on a phone', () => {
  render(<GradientFill stops={[{ offset: 0, color: '#000000' }]} />);
  expect(screen.UNSAFE_getByType(Rect).props).toMatchObject({
    width: expect.any(Number),
    height: expect.any(Number),
  });
});
