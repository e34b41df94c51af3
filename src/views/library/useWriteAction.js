import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {selectIsWriting, selectToolInfo} from '../../redux/slices/connectionSlice.js';

/**
 * Returns the action that takes the configuration `itemId` to the connected tool or, without one,
 * to a rollout. Returns null while another write runs.
 */
export const useWriteAction = itemId => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isWriting = useSelector(selectIsWriting);
  const serial = useSelector(state => selectToolInfo(state)?.serial);

  if (isWriting) {
    return null;
  }
  return serial
    ? {
        label: t('restore.writeTo', {serial}),
        icon: 'upload',
        onPress: () => navigation.navigate('RestoreReview', {itemId}),
      }
    : {
        label: t('rollout.start'),
        icon: 'source-branch',
        onPress: () => navigation.navigate('RolloutSelection', {itemId}),
      };
};
