import { render, screen } from '@testing-library/react-native';
import ListCell from '../../../src/components/containers/ListCell';

const LAYOUT_EVENT = { nativeEvent: { layout: { width: 390, height: 62 } } };

let onLayout;
let emitLayout;

beforeEach(() => {
  onLayout = jest.fn();
  render(<ListCell index={7} onLayout={onLayout} />);
  emitLayout = screen.root.props.onLayout;
});

test('forwards a layout event of its current index', () => {
  emitLayout(LAYOUT_EVENT);
  expect(onLayout).toHaveBeenCalledWith(LAYOUT_EVENT);
});

test('drops a layout event from before it was recycled', () => {
  screen.rerender(<ListCell index={0} onLayout={onLayout} />);
  emitLayout(LAYOUT_EVENT);
  expect(onLayout).not.toHaveBeenCalled();
});

test('drops a layout event after it is unmounted', () => {
  screen.unmount();
  emitLayout(LAYOUT_EVENT);
  expect(onLayout).not.toHaveBeenCalled();
});
