import { fireEvent, render, screen } from '@testing-library/react-native';
import { Tappable } from './Tappable';

let clockMs = 0;
function tap(name, afterMs) {
  clockMs += afterMs;
  const nativeEvent = { pageX: 100, pageY: 100, timestamp: clockMs };
  fireEvent.press(screen.getByRole('button', { name }), { nativeEvent });
}

test.each([
  ['Merge', false, 2],
  ['Undo', true, 3],
])('a double tap and a later tap on %s', (label, repeats, acts) => {
  const onPress = jest.fn();
  render(<Tappable label={label} repeats={repeats} onPress={onPress} />);
  for (const afterMs of [1000, 150, 1000]) tap(label, afterMs);
  expect(onPress).toHaveBeenCalledTimes(acts);
});
