import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import {
  acceptInviteInput,
  registerInput,
  serverAddress,
  signInInput,
} from '../../../rules/accounts.js';
import Banner from '../../components/Banner.js';
import Bound from '../../components/Bound.js';
import Button from '../../components/Button.js';
import FormScroll from '../../components/FormScroll.js';
import ProblemBanner from '../../components/ProblemBanner.js';
import Screen from '../../components/Screen.js';
import Text from '../../components/Text.js';
import useBackButton from '../../hooks/useBackButton.js';
import { t } from '../../i18n/i18n.js';
import { CAN_CHOOSE_SERVER } from '../../platform/server.js';
import { signedIn } from '../../redux/account.js';
import { enter } from '../../services/account.js';
import theme from '../../themes/theme.js';
import InviteCodeField from './InviteCodeField.js';
import Landscape from './Landscape.js';

const way = (input, words) => ({ schema: input.extend({ serverUrl: serverAddress }), words });

const WAYS = {
  signIn: way(signInInput, 'sign_in'),
  register: way(registerInput, 'create_account'),
  acceptInvite: way(acceptInviteInput, 'use_invite'),
};

// From the top of the page down.
const FIELDS = ['serverUrl', 'code', 'displayName', 'email', 'password'];
const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };

const SignInScreen = () => {
  const dispatch = useDispatch();
  const { top } = useSafeAreaInsets();
  const { serverUrl, lastEmail, expired } = useSelector(({ account }) => account);
  const [mode, setMode] = useState('signIn');
  const { control, handleSubmit, clearErrors, setFocus } = useForm({
    shouldFocusError: false,
    resolver: zodResolver(WAYS[mode].schema),
    defaultValues: { serverUrl, email: lastEmail, password: '', displayName: '', code: '' },
  });
  const entry = useMutation({
    meta: { shownInPlace: true },
    mutationFn: (input) => enter(mode, input),
    onSuccess: (account) => dispatch(signedIn(account)),
  });
  const submit = handleSubmit(
    (input) => entry.mutate(input),
    (errors) => setFocus(FIELDS.find((name) => errors[name])),
  );
  const leadingTo = (next) => ({
    control,
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => setFocus(next),
  });
  const returning = mode === 'signIn';
  const switchTo = (next) => {
    setMode(next);
    clearErrors();
    entry.reset();
  };

  useBackButton(!returning && (() => switchTo('signIn')));

  return (
    <Screen>
      <FormScroll>
        <View style={[styles.sky, { paddingTop: top }]}>
          <Landscape />
        </View>
        <View style={styles.form}>
          <View style={styles.heading}>
            <Text role='heading' variant='figure'>
              {t('app_name')}
            </Text>
            <Text color='muted' style={styles.centred}>
              {t(`${WAYS[mode].words}_lead`)}
            </Text>
          </View>
          {expired && <Banner tone='warning' message={t('session_expired')} />}
          {CAN_CHOOSE_SERVER && (
            <Bound
              control={control}
              name='serverUrl'
              label={t('server_address')}
              placeholder='farm.example.org'
              inputMode='url'
              {...VERBATIM}
            />
          )}
          {mode === 'acceptInvite' && <InviteCodeField {...leadingTo('displayName')} />}
          {!returning && (
            <Bound
              {...leadingTo('email')}
              name='displayName'
              label={t('your_name')}
              autoComplete='name'
            />
          )}
          <Bound
            {...leadingTo('password')}
            name='email'
            label={t('email')}
            inputMode='email'
            autoComplete='email'
            {...VERBATIM}
          />
          <Bound
            secret
            control={control}
            name='password'
            label={t('password')}
            hint={returning ? undefined : t('password_hint')}
            autoComplete={returning ? 'current-password' : 'new-password'}
            enterKeyHint='go'
            onSubmitEditing={submit}
          />
          <ProblemBanner error={entry.error} />
          <Button label={t(`${WAYS[mode].words}_action`)} busy={entry.isPending} onPress={submit} />
          <View>
            {Object.keys(WAYS)
              .filter((other) => other !== mode)
              .map((other) => (
                <Button
                  key={other}
                  kind='text'
                  label={t(`${WAYS[other].words}_link`)}
                  onPress={() => switchTo(other)}
                />
              ))}
          </View>
        </View>
      </FormScroll>
    </Screen>
  );
};

const styles = StyleSheet.create({
  sky: { backgroundColor: theme.colors.band },
  form: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    gap: theme.space.lg,
    padding: theme.space.lg,
  },
  heading: { alignItems: 'center', gap: theme.space.xs, paddingTop: theme.space.sm },
  centred: { textAlign: 'center' },
});

export default SignInScreen;
