import { IconTile } from '../../components/common/IconTile';
import { ListCard } from '../../components/common/ListCard';
import { Page } from '../../components/layout/Page';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabHeader } from '../../components/layout/TabHeader';
import { PreferencePanel } from '../../components/settings/PreferencePanel';
import { SETTING_OPTIONS } from '../../domain/appSettings';
import { useSettings } from '../../hooks/useSettings';

const UNIT_OPTIONS = SETTING_OPTIONS.tempUnit.map(value => ({
  value,
  label: `°${value}`,
}));
const INTERVAL_OPTIONS = SETTING_OPTIONS.pollIntervalS.map(value => ({
  value,
  label: `${value} s`,
}));

export function SettingsScreen({ navigation }) {
  const { settings, changeSetting } = useSettings();
  return (
    <Page isBranded>
      <ScrollContent
        header={
          <TabHeader
            title="Settings"
            subtitle="No account, no network, no tracking"
          />
        }
      >
        <PreferencePanel
          icon="thermometer"
          title="Temperature unit"
          description="For display. Profiles and files stay in °C."
          options={UNIT_OPTIONS}
          value={settings.tempUnit}
          onChange={value => changeSetting('tempUnit', value)}
        />
        <PreferencePanel
          icon="timer-outline"
          title="Poll interval"
          description="A shorter interval catches briefer alarms."
          options={INTERVAL_OPTIONS}
          value={settings.pollIntervalS}
          onChange={value => changeSetting('pollIntervalS', value)}
        />
        <ListCard
          leading={<IconTile icon="information-outline" />}
          title="About Cellwright"
          subtitle="Version, supported boards, privacy"
          onPress={() => navigation.navigate('About')}
        />
      </ScrollContent>
    </Page>
  );
}
