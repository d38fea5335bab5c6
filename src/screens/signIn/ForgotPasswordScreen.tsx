import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {CenteredScreen} from '../../components/CenteredScreen';
import {FormTextField} from '../../components/FormTextField';
import {useAppDispatch, useAppSelector} from '../../features/hooks';
import {selectRegion} from '../../features/session/sessionSlice';
import {requestPasswordReset} from '../../features/session/sessionThunks';
import {useIsOnline} from '../../features/sync/useIsOnline';
import type {ScreenProps} from '../../navigation/types';
import {createPasswordResetSchema, describeAccountError, EMAIL_INPUT_PROPS} from './accountForms';

export function ForgotPasswordScreen({navigation, route}: ScreenProps<'ForgotPassword'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const region = useAppSelector(selectRegion);
  const isOnline = useIsOnline();
  const [recipientEmail, setRecipientEmail] = useState<string | null>(null);
  const {control, formState, handleSubmit, setError} = useForm({
    resolver: zodResolver(createPasswordResetSchema(t)),
    defaultValues: {email: route.params.email},
  });
  const submitError = formState.errors.root?.message;

  const submitForm = handleSubmit(async ({email}) => {
    try {
      await dispatch(requestPasswordReset(email, region));
      setRecipientEmail(email);
    } catch (error) {
      const message = isOnline ? describeAccountError(error, t) : t('account.reset.offline');
      setError('root', {message});
    }
  });

  if (recipientEmail !== null) {
    return (
      <CenteredScreen
        icon="mail-unread"
        title={t('account.reset.sentTitle')}
        message={t('account.reset.sentMessage', {email: recipientEmail})}>
        <Button label={t('account.reset.back')} onPress={() => navigation.goBack()} />
      </CenteredScreen>
    );
  }
  return (
    <CenteredScreen
      icon="lock-open"
      title={t('account.reset.title')}
      message={t('account.reset.message')}>
      <Card className="gap-4 p-5">
        <FormTextField
          {...EMAIL_INPUT_PROPS}
          control={control}
          name="email"
          label={t('account.email')}
          returnKeyType="send"
          onSubmitEditing={() => submitForm()}
        />
        {submitError !== undefined && <Banner rounded tone="rose" message={submitError} />}
        <Button
          label={t('account.reset.submit')}
          loading={formState.isSubmitting}
          onPress={() => submitForm()}
        />
      </Card>
      <Button label={t('account.reset.back')} variant="text" onPress={() => navigation.goBack()} />
    </CenteredScreen>
  );
}
