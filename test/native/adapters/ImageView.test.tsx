import { fireEvent, render, screen } from '@testing-library/react-native';
import { ImageView } from '../../../src/platform/native/ImageView';

const URI = 'file:///photo.jpg';

it('passes uri and contentFit to the native image', () => {
  render(
    <ImageView uri={URI} contentFit="contain" accessibilityLabel="Photo 1" />,
  );

  expect(screen.getByLabelText('Photo 1').props).toMatchObject({
    source: [{ uri: URI }],
    contentFit: 'contain',
    accessible: true,
  });
});

it('is not focusable by a screen reader without accessibilityLabel', () => {
  render(<ImageView uri={URI} contentFit="cover" />);

  expect(screen.root).toHaveProp('accessible', false);
});

it('calls onError when loading fails', () => {
  const onError = jest.fn();
  render(<ImageView uri={URI} contentFit="cover" onError={onError} />);

  fireEvent(screen.root, 'error', { nativeEvent: { error: 'HTTP 404' } });

  expect(onError).toHaveBeenCalledTimes(1);
});
