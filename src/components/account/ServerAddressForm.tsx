import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useForm } from '../../hooks/useForm';
import { useServerUrl } from '../../hooks/useServerUrl';
import { connectToServer, type ConnectionFailure } from '../../store/serverThunks';
import { serverAddressSchema } from '../../utils/serverAddress';
import { Button } from '../ui/Button';
import { useSnackbar } from '../ui/Snackbar';
import { TextField } from '../ui/TextField';

interface ServerAddressFormProps {
  onConnected?: () => void;
}

export function ServerAddressForm({ onConnected }: ServerAddressFormProps): ReactElement {
  const { t } = useTranslation('accounts');
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const currentServerUrl = useServerUrl();
  const [failure, setFailure] = useState<ConnectionFailure | null>(null);

  // A check that finished after a later sign-in would direct that session's token to another server.
  const pendingCheck = useRef<AbortController>(null);
  useEffect(() => () => pendingCheck.current?.abort(), []);

  const form = useForm({
    initialValues: { address: currentServerUrl ?? '' },
    schema: serverAddressSchema,
    async onSubmit({ address: serverUrl }) {
      pendingCheck.current = new AbortController();
      const checkFailure = await dispatch(connectToServer(serverUrl, pendingCheck.current.signal));
      setFailure(checkFailure);
      if (checkFailure) return;
      showSnackbar(t('server.connected', { serverUrl }));
      onConnected?.();
    },
  });

  function changeAddress(text: string): void {
    setFailure(null);
    form.setValue('address', text);
  }

  return (
    <>
      <TextField
        label={t('server.address')}
        placeholder={t('server.addressPlaceholder')}
        hint={t('server.addressHint')}
        value={form.values.address}
        error={failure ? t(`server.failures.${failure}`) : form.getError('address')}
        readOnly={form.isReadOnly}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onChangeText={changeAddress}
        onSubmitEditing={form.submit}
      />
      <Button
        size="large"
        label={t('server.submit')}
        loading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
