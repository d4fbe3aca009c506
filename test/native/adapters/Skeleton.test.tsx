import { fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { colors } from '../../../src/config/theme';
import { Skeleton } from '../../../src/platform/native/Skeleton';

const styles = StyleSheet.create({
  line: { height: 16 },
  short: { width: 80 },
});

beforeEach(() => {
  jest.useFakeTimers();
  render(
    <Skeleton>
      <View style={[styles.line, styles.short]} />
    </Skeleton>,
  );
});

it('draws a leaf that has a style array as a block of its size', () => {
  const block = screen.UNSAFE_getAllByType(View).at(-1);

  expect(StyleSheet.flatten(block?.props.style)).toMatchObject({
    height: 16,
    width: 80,
    backgroundColor: colors.border,
  });
});

it('stretches the shimmer over the measured height', () => {
  fireEvent(screen.root, 'layout', {
    nativeEvent: { layout: { width: 320, height: 16 } },
  });

  expect(screen.UNSAFE_getByType(LinearGradient).props.style).toMatchObject({
    position: 'absolute',
    top: 0,
    bottom: 0,
  });
});
