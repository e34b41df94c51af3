import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import ChoiceGroup from './ChoiceGroup.js';
import {selectToolModels} from '../redux/slices/librarySlice.js';

const ModelChoice = ({value, onChange}) => {
  const {t} = useTranslation();
  // An imported item can have a model that the table lacks.
  const models = [...new Set([...Object.keys(useSelector(selectToolModels)), value])];
  return (
    <ChoiceGroup
      label={t('toolInfo.model')}
      options={models}
      getOptionLabel={model => model}
      value={value}
      onChange={onChange}
    />
  );
};

export default ModelChoice;
