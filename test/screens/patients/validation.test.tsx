import { fireEvent, screen } from 'expo-router/testing-library';
import { ScrollView, TextInput } from 'react-native';

import { openAddForm, openEditForm } from '../openScreens';
import { readFirstPatient } from '../storedData';
import { enterText, tap } from '../userActions';

// React Native's Jest mocks share one mock function between all instances of a component.
const { focus } = TextInput.prototype;
const { scrollTo } = ScrollView.prototype;

test.each([
  ['Name (required)', '   ', 'Enter the patient’s name.'],
  ['Age', '131', 'Enter an age in whole years, from 0 to 130.'],
])('%s "%s" shows an inline error and saves nothing', async (label, text, expectedError) => {
  const { device, patient } = await openEditForm();
  await enterText(label, text);

  await tap('Save');

  expect(screen.getByText(expectedError)).toBeVisible();
  expect(await readFirstPatient(device)).toEqual(patient);
});

test('a birth year after the current year shows an inline error', async () => {
  await openEditForm({ birthYear: 1968 });
  await enterText('Birth year', '2028');

  await tap('Save');

  expect(screen.getByText('Enter a year from 1890 to 2027.')).toBeVisible();
});

test('an error disappears once the field is corrected', async () => {
  await openAddForm();
  await tap('Save');

  await enterText('Name (required)', 'B');

  expect(screen.queryByText('Enter the patient’s name.')).toBeNull();
});

test('the age error disappears when the number is valid in the other mode', async () => {
  await openEditForm();
  await enterText('Age', '1968');
  await tap('Save');

  await tap('Birth year', 'radio');

  expect(screen.queryByText(/^Enter a/)).toBeNull();
});

describe('text limits', () => {
  test.each([
    ['Name (required)', 120],
    ['File number', 40],
    ['Diagnosis', 200],
    ['Clinical summary', 5000],
    ['Management plan', 5000],
  ])('%s over %d characters is kept whole, and blocks Save', async (label, limit) => {
    const { device, patient } = await openEditForm();
    const text = 'x'.repeat(limit + 2);
    await enterText(label, text);

    await tap('Save');

    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
    expect(screen.getByLabelText(label)).not.toHaveProp('maxLength');
    expect(screen.getByText('Too long by 2 characters.')).toBeVisible();
    expect(await readFirstPatient(device)).toEqual(patient);
  });

  test('a counter appears near the limit', async () => {
    await openAddForm();

    await enterText('Diagnosis', 'x'.repeat(179));
    expect(screen.queryByText(/ \/ 200$/)).toBeNull();

    await enterText('Diagnosis', 'x'.repeat(180));
    expect(screen.getByText('180 / 200')).toBeVisible();
  });

  test('a name of exactly 120 characters outside the Basic Multilingual Plane saves', async () => {
    const { device } = await openAddForm();
    await enterText('Name (required)', '𠮷'.repeat(120));

    await tap('Save');

    expect((await readFirstPatient(device)).name).toBe('𠮷'.repeat(120));
  });
});

describe('Save with several invalid fields', () => {
  beforeEach(async () => {
    await openEditForm();
    for (const [label, y] of Object.entries({ Age: 200, Diagnosis: 400 })) {
      fireEvent(screen.getByLabelText(label), 'layout', { nativeEvent: { layout: { y } } });
    }
    await enterText('Diagnosis', 'x'.repeat(201));
    await enterText('Age', '131');
    focus.mockClear();
    scrollTo.mockClear();
    await tap('Save');
  });

  test('focuses the first one', () => {
    expect(focus.mock.contexts.at(-1).props['aria-label']).toBe('Age');
  });

  test('scrolls to the first one', () => {
    expect(scrollTo).toHaveBeenLastCalledWith({ y: 192, animated: false });
  });
});
