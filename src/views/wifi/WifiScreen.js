import WifiForm from './WifiForm.js';
import AppText from '../../components/AppText.js';
import Columns from '../../components/Columns.js';
import QueryStatus from '../../components/QueryStatus.js';
import ScrollContent from '../../components/ScrollContent.js';
import SectionCard from '../../components/SectionCard.js';
import ToolScreen from '../../components/ToolScreen.js';
import ValueRow from '../../components/ValueRow.js';
import {useFormatters} from '../../hooks/useFormatters.js';
import {useOperation} from '../../hooks/useOperation.js';
import {useToolData} from '../../hooks/useToolData.js';
import {readWifiProfile} from '../../redux/thunks/wifiThunks.js';

const CurrentProfileCard = ({profile}) => {
  const {t, formatOption} = useFormatters();
  return (
    <SectionCard title={t('common.onTool')}>
      {profile === null ? (
        <AppText tone="secondary">{t('wifi.notConfigured')}</AppText>
      ) : (
        Object.entries({...profile, security: formatOption('security', profile.security)}).map(
          ([key, value]) =>
            value !== null && <ValueRow key={key} label={t(`wifi.fields.${key}`)} value={value} />,
        )
      )}
    </SectionCard>
  );
};

const WifiScreen = () => {
  const {t} = useFormatters();
  const operation = useOperation();
  const query = useToolData(readWifiProfile);

  return (
    <ToolScreen title={t('screens.Wifi')} operation={operation}>
      <ScrollContent>
        <QueryStatus query={query} />
        {query.data !== undefined && (
          <Columns>
            <CurrentProfileCard profile={query.data} />
            <WifiForm profile={query.data} operation={operation} onSent={query.reloadData} />
          </Columns>
        )}
      </ScrollContent>
    </ToolScreen>
  );
};

export default WifiScreen;
