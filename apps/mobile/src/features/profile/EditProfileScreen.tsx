import { profileFieldsSchema, type ProfileFields } from '@flight-logger/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { useAccount } from '../../RuntimeContext';
import { getChangedFields } from '../../sync/getChangedFields';
import { Button } from '../../ui/Button';
import { ChoiceField } from '../../ui/Field';
import { FormTextField } from '../../ui/FormTextField';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useAction } from '../../ui/useAction';
import { useDiscardGuard } from '../../ui/useDiscardGuard';
import { HomeSiteField } from '../sites/HomeSiteField';
import { WING_CLASS_OPTIONS } from './wingClasses';

const formSchema = profileFieldsSchema.extend({
  displayName: profileFieldsSchema.shape.displayName.min(1, 'Enter your name.'),
});

export function EditProfileScreen(): ReactNode {
  const { profile } = useAccount().data;
  const navigation = useNavigation();
  const [initialValues] = useState<ProfileFields>(() => profile.get());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: initialValues,
  });
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);
  const save = useAction(
    handleSubmit((values) => {
      profile.update(getChangedFields(initialValues, values));
      disableDiscardGuard();
      navigation.goBack();
    }),
  );

  return (
    <Screen>
      <FormTextField
        control={control}
        name="displayName"
        label="Name"
        hint="Other pilots find you by this name."
        autoComplete="name"
      />
      <Controller
        control={control}
        name="wingClass"
        render={({ field }) => (
          <ChoiceField
            label="Wing class"
            options={WING_CLASS_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="homeSiteId"
        render={({ field }) => <HomeSiteField siteId={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        control={control}
        name="phoneNumber"
        label="Phone number (optional)"
        hint="Seen only by your retrieve members and the pilots you retrieve."
        inputMode="tel"
        autoComplete="tel"
      />
      <ErrorNotice error={save.error} />
      <Button label="Save" onPress={save.run} />
    </Screen>
  );
}
