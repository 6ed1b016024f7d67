import { fireEvent, screen } from '@testing-library/react-native';
import { Formik } from 'formik';
import { z } from 'zod';
import {
  Button,
  DateTimeField,
  FormField,
  TextField,
} from '../../src/components';
import { applyFieldErrors, createValidator } from '../../src/utils/forms';
import { renderComponent } from './renderComponent';

const submitTitle = async (
  title,
  { schema = z.string(), onSubmit = jest.fn() },
) => {
  await renderComponent(
    <Formik
      initialValues={{ title }}
      validate={createValidator(z.object({ title: schema }))}
      onSubmit={onSubmit}
    >
      {({ submitForm }) => (
        <>
          <FormField name="title" label="Title" />
          <Button title="Save" onPress={submitForm} />
        </>
      )}
    </Formik>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
};

test.each([
  ['', 'This is required.', z.string().min(3)],
  ['ab', 'Use at least 3 characters.', z.string().min(3)],
  ['ab', 'Enter an email like you@example.com.', z.email()],
  ['ab', 'That’s too short.', z.string().min(3, 'tooShort')],
  ['ab', 'Lastloaf', z.string().min(3, 'common:appName')],
])(
  'submitting "%s" shows the field error "%s"',
  async (title, expected, schema) => {
    await submitTitle(title, { schema });

    expect(await screen.findByRole('alert')).toHaveTextContent(expected);
  },
);

test('an API field error appears beside the mapped form field', async () => {
  const error = { code: 'validationFailed', fields: { name: 'tooLong' } };

  await submitTitle('Bagels', {
    onSubmit: async (values, helpers) =>
      applyFieldErrors(error, helpers, { name: 'title' }),
  });

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'That’s too long.',
  );
});

test('the password toggle reveals the text', async () => {
  await renderComponent(<TextField label="Password" isPassword />);

  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

test.each([
  ['date', '2027-01-11'],
  ['time', '03:30'],
])(
  'DateTimeField reports the picked %s in store time',
  async (mode, expected) => {
    const onChange = jest.fn();
    await renderComponent(
      <DateTimeField
        label="Pickup"
        mode={mode}
        timeZone="Asia/Tokyo"
        onChange={onChange}
      />,
    );

    fireEvent.press(screen.getByRole('button', { name: /Pickup/ }));
    fireEvent(
      screen.getByTestId('date-time-picker'),
      'confirm',
      new Date('2027-01-10T18:30:00Z'),
    );

    expect(onChange).toHaveBeenCalledWith(expected);
  },
);
