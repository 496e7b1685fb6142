import { fireEvent, render, screen } from '@testing-library/react-native';
import Sheet from './Sheet';

test.each([
  ['its button', () => fireEvent.press(screen.getByLabelText('Close'))],
  ['the scrim', () => fireEvent.press(screen.getByTestId('scrim'))],
  [
    "Android's Back",
    () => fireEvent(screen.getByText('Export'), 'requestClose'),
  ],
])('closes on %s', (_, close) => {
  const onClose = jest.fn();
  render(<Sheet title="Export" onClose={onClose} />);
  close();
  expect(onClose).toHaveBeenCalledTimes(1);
});
