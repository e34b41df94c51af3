import ValueRow from '../../components/ValueRow.js';
import {useFormatters} from '../../hooks/useFormatters.js';

const ToolSettingRows = ({toolSettings}) => {
  const {formatOption, formatSettingValue} = useFormatters();
  return Object.entries(toolSettings).map(([key, value]) => (
    <ValueRow key={key} label={formatOption('setting', key)} value={formatSettingValue(value)} />
  ));
};

export default ToolSettingRows;
