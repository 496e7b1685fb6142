import { fireEvent, render, screen } from '@testing-library/react-native';
import AppText from './AppText';
import ErrorBoundary from './ErrorBoundary';

test('offers a way on after a screen throws', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function Fragile() {
    if (isBroken) {
      throw new Error('Broken');
    }
    return <AppText>Back again</AppText>;
  }
  render(
    <ErrorBoundary>
      <Fragile />
    </ErrorBoundary>,
  );

  isBroken = false;
  fireEvent.press(screen.getByText('Carry on'));
  expect(screen.getByText('Back again')).toBeOnTheScreen();
});
