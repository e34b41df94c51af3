import StatTile from './StatTile.js';
import WrapRow from './WrapRow.js';
import {useFormatters} from '../hooks/useFormatters.js';

const ResultCounts = ({okCount, nokCount}) => {
  const {formatCount, formatOption} = useFormatters();
  return (
    <WrapRow minItemWidth={130}>
      <StatTile tone="success" label={formatOption('status', 'OK')} value={formatCount(okCount)} />
      <StatTile tone="error" label={formatOption('status', 'NOK')} value={formatCount(nokCount)} />
    </WrapRow>
  );
};

export default ResultCounts;
