import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';

import { getYear } from '../dates/calendarDate';
import { useToday } from '../device/TodayContext';
import { useStrings } from '../i18n/I18nContext';
import { MAX_AGE_YEARS, MIN_BIRTH_YEAR } from '../records/patient';
import { Field, type FieldProps } from '../ui/Field';
import { Input } from '../ui/Input';
import { SegmentedControl } from '../ui/SegmentedControl';
import { type AgeInput, type PatientFormValues, switchAgeMode } from './patientForm';

interface AgeFieldProps extends Pick<FieldProps, 'onLayout'> {
  control: Control<PatientFormValues>;
}

export function AgeField({ control, onLayout }: AgeFieldProps) {
  const { patientForm: strings, patient } = useStrings();
  const today = useToday();
  const { field: mode } = useController({ control, name: 'ageMode' });
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'ageText' });

  const modeLabels = { age: patient.fields.ageYears, birthYear: patient.fields.birthYear };
  const errors = {
    age: strings.invalidAge(MAX_AGE_YEARS),
    birthYear: strings.invalidBirthYear(MIN_BIRTH_YEAR, getYear(today)),
  };

  function selectMode(ageMode: AgeInput['ageMode']) {
    if (ageMode === mode.value) return;
    const { ageText } = switchAgeMode({ ageMode: mode.value, ageText: value }, today);
    mode.onChange(ageMode);
    onChange(ageText);
  }

  return (
    <Field
      label={strings.ageOrBirthYear}
      error={fieldState.invalid ? errors[mode.value] : undefined}
      onLayout={onLayout}
    >
      <View className="flex-row gap-2.5">
        <SegmentedControl
          label={strings.ageOrBirthYear}
          options={modeLabels}
          value={mode.value}
          onSelect={selectMode}
          className="flex-1"
        />
        <Input
          ref={ref}
          aria-label={modeLabels[mode.value]}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          isInvalid={fieldState.invalid}
          inputMode="numeric"
          className="min-h-12 w-[34%]"
        />
      </View>
    </Field>
  );
}
