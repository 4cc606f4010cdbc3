import { openAddForm, openPatientScreen } from './openScreens';
import { tap } from './userActions';

test('a field’s error is announced', async () => {
  const { device } = await openAddForm();

  await tap('Save');

  expect(device.announce).toHaveBeenCalledWith('Enter the patient’s name.');
});

test('a toast is announced', async () => {
  const { device } = await openPatientScreen();

  await tap('Mark completed');

  expect(device.announce).toHaveBeenCalledWith('Marked completed. Bell');
});
