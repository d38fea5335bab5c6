import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Field} from '../../../components/Field';
import {FormTextField} from '../../../components/FormTextField';
import {IconButton} from '../../../components/IconButton';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {useAppDispatch, useAppSelector} from '../../../features/hooks';
import {REGIONS} from '../../../features/session/regions';
import {selectRegion} from '../../../features/session/sessionSlice';
import {changeRegion, signIn} from '../../../features/session/sessionThunks';
import {useIsOnline} from '../../../features/sync/useIsOnline';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {createSignInSchema, describeAccountError, EMAIL_INPUT_PROPS} from '../accountForms';

export function SignInForm({initialEmail = ''}: {initialEmail?: string}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const region = useAppSelector(selectRegion);
  const isOnline = useIsOnline();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const {control, formState, getValues, handleSubmit, setError, setFocus} = useForm({
    resolver: zodResolver(createSignInSchema(t)),
    defaultValues: {email: initialEmail, password: ''},
  });
  const submitError = formState.errors.root?.message;

  const submitForm = handleSubmit(async values => {
    try {
      await dispatch(signIn({...values, region}));
    } catch (error) {
      const message = isOnline ? describeAccountError(error, t) : t('account.errors.offline');
      setError('root', {message});
    }
  });

  return (
    <Card className="gap-4 px-5 pb-2 pt-5">
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('account.email')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label={t('account.password')}
        secureTextEntry={!isPasswordVisible}
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={formState.isSubmitting ? undefined : () => submitForm()}
        trailing={
          <IconButton
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            label={isPasswordVisible ? t('account.hidePassword') : t('account.showPassword')}
            color="textMuted"
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      <Field label={t('account.region')}>
        <SegmentedControl
          label={t('account.region')}
          options={REGIONS.map(value => ({value, label: t(`account.regions.${value}`)}))}
          value={region}
          onChange={value => dispatch(changeRegion(value))}
        />
      </Field>
      {submitError !== undefined && <Banner rounded tone="rose" message={submitError} />}
      <View className="gap-1">
        <Button
          label={t('account.signIn')}
          loading={formState.isSubmitting}
          onPress={() => submitForm()}
        />
        <Button
          label={t('account.reset.link')}
          variant="text"
          size="small"
          onPress={() => navigation.navigate('ForgotPassword', {email: getValues('email')})}
        />
      </View>
    </Card>
  );
}
