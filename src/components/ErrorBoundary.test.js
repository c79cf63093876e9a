import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ErrorBoundary } from './ErrorBoundary';

test('renders its children again after a retry', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Content = jest.fn(() => {
    throw new Error('render failed');
  });
  render(
    <ErrorBoundary renderFallback={retry => <Text onPress={retry}>Retry</Text>}>
      <Content />
    </ErrorBoundary>,
  );

  Content.mockImplementation(() => <Text>Content</Text>);
  fireEvent.press(screen.getByText('Retry'));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
