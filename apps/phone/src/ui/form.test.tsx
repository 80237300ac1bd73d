import { patchSession } from '@pumpfoil/core/api/sessions';
import { render, screen, userEvent } from '@testing-library/react-native';
import { ApiError } from '../api/api-error.ts';
import { Button } from './button';
import { FormFailure, useForm } from './form';
import { TextField } from './text-field';

function NoteForm({ save }) {
  const form = useForm({ schema: patchSession.body, initialValues: { note: '' }, onSubmit: (parsed) => save(parsed) });
  return (
    <>
      <TextField label="Note" {...form.field('note')} />
      <FormFailure form={form} />
      <Button label="Save" onPress={form.submit} busy={form.isSubmitting} />
    </>
  );
}

test("a form checks with core's schema, and a failed save says why and keeps the text", async () => {
  const save = jest.fn().mockRejectedValueOnce(new ApiError('offline'));
  const user = userEvent.setup();
  const press = () => user.press(screen.getByRole('button', { name: 'Save' }));
  await render(<NoteForm save={save} />);

  await user.paste(screen.getByLabelText('Note'), 'x'.repeat(501));
  await press();
  await screen.findByText('Use at most 500 characters.');
  expect(save).not.toHaveBeenCalled();

  await user.paste(screen.getByLabelText('Note'), ' Glassy ');
  await press();
  await screen.findByText(/You are offline/);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue(' Glassy ');

  await press();
  expect(save).toHaveBeenLastCalledWith({ note: 'Glassy' });
  expect(screen.queryByText(/You are offline/)).toBeNull();
});
