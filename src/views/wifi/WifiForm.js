import {useState} from 'react';
import {Controller, useController, useForm, useWatch} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {TextInput} from 'react-native-paper';
import {useDispatch, useSelector} from 'react-redux';

import RegionField from './RegionField.js';
import AppButton from '../../components/AppButton.js';
import AppText from '../../components/AppText.js';
import ChoiceGroup from '../../components/ChoiceGroup.js';
import DiscardGuard from '../../components/dialogs/DiscardGuard.js';
import Notice from '../../components/Notice.js';
import ProgressCard from '../../components/ProgressCard.js';
import SectionCard from '../../components/SectionCard.js';
import TextField from '../../components/TextField.js';
import {showSuccessToast} from '../../components/ToastHost.js';
import WrapRow from '../../components/WrapRow.js';
import {SECURITY_TYPES, createWifiProfile, validateWifiProfile} from '../../domain/wifiProfile.js';
import {useCancellableTask} from '../../hooks/useCancellableTask.js';
import {useFormatters} from '../../hooks/useFormatters.js';
import {selectCanWrite} from '../../redux/slices/connectionSlice.js';
import {pickCertificate} from '../../redux/thunks/importThunks.js';
import {writeWifiProfile} from '../../redux/thunks/wifiThunks.js';

const createFormValues = profile => ({
  region: profile?.region ?? '',
  ssid: profile?.ssid ?? '',
  security: SECURITY_TYPES.includes(profile?.security) ? profile.security : 'wpa2psk',
  eapIdentity: profile?.eapIdentity ?? '',
  password: '',
  certFileName: profile?.certFileName ?? null,
});

const resolveForm = values => {
  const issues = Object.entries(validateWifiProfile(createWifiProfile(values)));
  return {values, errors: Object.fromEntries(issues.map(([name, type]) => [name, {type}]))};
};

const WifiTextField = ({control, name, ...inputProps}) => {
  const {t} = useFormatters();
  const {field, fieldState} = useController({control, name});
  return (
    <>
      <TextField
        ref={field.ref}
        label={t(`wifi.fields.${name}`)}
        autoCapitalize="none"
        autoComplete="off"
        value={field.value}
        onChangeText={field.onChange}
        errorMessage={fieldState.error && t(`wifi.issues.${fieldState.error.type}`)}
        {...inputProps}
      />
      {name === 'ssid' && field.value !== field.value.trim() && (
        <Notice message={t('wifi.ssidSpaces')} />
      )}
    </>
  );
};

const PasswordInput = ({control}) => {
  const {t} = useFormatters();
  const [isMasked, setIsMasked] = useState(true);
  const maskToggle = (
    <TextInput.Icon
      icon={isMasked ? 'eye-outline' : 'eye-off-outline'}
      accessibilityLabel={isMasked ? t('wifi.showPassword') : t('wifi.hidePassword')}
      size={32}
      onPress={() => setIsMasked(!isMasked)}
    />
  );
  return (
    <WifiTextField
      control={control}
      name="password"
      secureTextEntry={isMasked}
      right={maskToggle}
    />
  );
};

const WifiForm = ({profile, operation, onSent}) => {
  const {t, formatOption} = useFormatters();
  const dispatch = useDispatch();
  const canWrite = useSelector(selectCanWrite);
  const {progress, runTask, cancelTask} = useCancellableTask();
  const {control, formState, handleSubmit, reset, setValue} = useForm({
    defaultValues: createFormValues(profile),
    resolver: resolveForm,
  });
  const [security, certFileName] = useWatch({control, name: ['security', 'certFileName']});
  const [certificateBytes, setCertificateBytes] = useState(null);

  const isUploading = Boolean(progress?.sizeBytes) && progress.sentBytes < progress.sizeBytes;

  const setCertificate = ({name, bytes}) => {
    setValue('certFileName', name, {shouldDirty: true});
    setCertificateBytes(bytes);
  };

  const chooseCertificate = async () => {
    const certificate = await dispatch(pickCertificate());
    if (certificate) {
      setCertificate(certificate);
    }
  };

  const sendProfile = async values => {
    Keyboard.dismiss();
    const newProfile = createWifiProfile(values);
    await runTask(options => writeWifiProfile(newProfile, {...options, certificateBytes}));
    reset(createFormValues(newProfile));
    setCertificateBytes(null);
    showSuccessToast(t('wifi.sent'));
    onSent();
  };

  return (
    <SectionCard title={t('wifi.newProfile')}>
      <Controller
        control={control}
        name="region"
        render={({field, fieldState}) => (
          <RegionField
            value={field.value}
            errorMessage={fieldState.error && t('wifi.issues.region')}
            onChange={field.onChange}
          />
        )}
      />
      <WifiTextField control={control} name="ssid" />
      <ChoiceGroup
        label={t('wifi.fields.security')}
        options={SECURITY_TYPES}
        getOptionLabel={option => formatOption('security', option)}
        value={security}
        onChange={option => setValue('security', option, {shouldDirty: true})}
      />
      {security === 'wpa2ent' && <WifiTextField control={control} name="eapIdentity" />}
      {security !== 'open' && <PasswordInput control={control} />}
      <AppText tone="secondary">
        {t('common.optional', {label: t('wifi.fields.certFileName')})}
      </AppText>
      {certFileName !== null && <AppText variant="labelLarge">{certFileName}</AppText>}
      <WrapRow>
        <AppButton
          icon="certificate-outline"
          tone="secondary"
          label={t('common.chooseFile')}
          onPress={() => operation.runOperation(chooseCertificate)}
        />
        {certFileName !== null && (
          <AppButton
            tone="error"
            label={t('common.remove')}
            onPress={() => setCertificate({name: null, bytes: null})}
          />
        )}
      </WrapRow>
      {isUploading && (
        <ProgressCard
          title={t('common.transferring')}
          fraction={progress.sentBytes / progress.sizeBytes}
          onCancel={cancelTask}
        />
      )}
      <AppButton
        isFilled
        label={t('wifi.send')}
        disabled={!canWrite}
        onPress={handleSubmit(values => operation.runOperation(() => sendProfile(values)))}
      />
      <DiscardGuard hasChanges={formState.isDirty} />
    </SectionCard>
  );
};

export default WifiForm;
