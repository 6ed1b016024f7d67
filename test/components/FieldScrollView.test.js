import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { ScrollBody, TextField } from '../../src/components';
import { renderComponent } from './renderComponent';

const FIELD_TOP = 400;
const FIELD_HEIGHT = 100;

const { scrollTo } = ScrollView.prototype;

const resizeViewport = height =>
  fireEvent(screen.getByTestId('body'), 'layout', {
    nativeEvent: { layout: { height } },
  });

const renderFocusedField = async () => {
  await renderComponent(
    <ScrollBody testID="body">
      <TextField label="Title" />
    </ScrollBody>,
  );
  resizeViewport(700);
  fireEvent(screen.getByLabelText('Title'), 'focus');
};

beforeEach(() => {
  scrollTo.mockClear();
  View.prototype.measureLayout.mockImplementation((_ancestor, onSuccess) =>
    onSuccess(0, FIELD_TOP, 300, FIELD_HEIGHT),
  );
});

test('focusing a visible field does not scroll', async () => {
  await renderFocusedField();

  expect(scrollTo).not.toHaveBeenCalled();
});

test.each([
  [300, 212],
  [80, FIELD_TOP],
])(
  'a keyboard that leaves %i points scrolls the focused field to %i',
  async (height, y) => {
    await renderFocusedField();

    resizeViewport(height);

    expect(scrollTo).toHaveBeenCalledWith({ y });
  },
);

test('a field that has lost the focus is not followed', async () => {
  await renderFocusedField();
  fireEvent(screen.getByLabelText('Title'), 'blur');

  resizeViewport(300);

  expect(scrollTo).not.toHaveBeenCalled();
});
