import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {selectNokCount} from '../../redux/slices/liveResultsSlice.js';
import {vibrateDevice} from '../../redux/thunks/appThunks.js';

/** Vibrates and tells screen readers about each NOK result, whichever screen is on top. */
const NokAlert = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const nokCount = useSelector(selectNokCount);
  const previousNokCountRef = useRef(nokCount);

  useEffect(() => {
    if (nokCount > previousNokCountRef.current) {
      dispatch(vibrateDevice());
      AccessibilityInfo.announceForAccessibility(t('results.nokAnnouncement'));
    }
    previousNokCountRef.current = nokCount;
  }, [dispatch, nokCount, t]);

  return null;
};

export default NokAlert;
