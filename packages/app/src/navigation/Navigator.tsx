import type { ProgrammesRoutes, RootRoutes, TabRoutes } from './routes';

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { DepthScreen } from '../features/depth/DepthScreen';
import { DossierSelectionScreen } from '../features/dossierList/DossierSelectionScreen';
import { DossiersScreen } from '../features/dossierList/DossiersScreen';
import { DossierScreen } from '../features/editor/DossierScreen';
import { EventScreen } from '../features/event/EventScreen';
import { LobbyScreen } from '../features/lobby/LobbyScreen';
import { ProgrammesScreen } from '../features/programmes/ProgrammesScreen';
import { SeriesScreen } from '../features/programmes/SeriesScreen';
import { QuestionScreen } from '../features/question/QuestionScreen';
import { ReckoningScreen } from '../features/reckoning/ReckoningScreen';
import { TagsScreen } from '../features/record/TagsScreen';
import { LicencesScreen } from '../features/settings/LicencesScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { TapeScreen } from '../features/tape/TapeScreen';
import { VaultScreen } from '../features/vault/VaultScreen';
import { withBoundary } from './ScreenBoundary';
import { TabBar } from './TabBar';

const Root = createNativeStackNavigator<RootRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();
const Programmes = createNativeStackNavigator<ProgrammesRoutes>();

// From iOS 26 a drag anywhere goes Back, which would take it from sliders and charts. The edge still does.
const everyScreen = {
  screenOptions: { headerShown: false, fullScreenGestureEnabled: false },
  screenLayout: withBoundary,
};

function ProgrammesTab() {
  return (
    <Programmes.Navigator {...everyScreen}>
      <Programmes.Screen name="AllSeries" component={ProgrammesScreen} />
      <Programmes.Screen name="Series" component={SeriesScreen} />
      <Programmes.Screen name="Event" component={EventScreen} />
    </Programmes.Navigator>
  );
}

function Tabs() {
  return (
    <Tab.Navigator {...everyScreen} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Lobby" component={LobbyScreen} />
      <Tab.Screen name="Programmes" component={ProgrammesTab} />
      <Tab.Screen name="Vault" component={VaultScreen} />
      <Tab.Screen name="Dossiers" component={DossiersScreen} />
      <Tab.Screen name="Reckoning" component={ReckoningScreen} />
    </Tab.Navigator>
  );
}

export function Navigator() {
  return (
    <Root.Navigator {...everyScreen}>
      <Root.Screen name="Tabs" component={Tabs} />
      <Root.Screen name="Series" component={SeriesScreen} />
      <Root.Screen name="Event" component={EventScreen} />
      <Root.Screen name="Question" component={QuestionScreen} />
      <Root.Screen name="Depth" component={DepthScreen} />
      <Root.Screen name="Tape" component={TapeScreen} />
      <Root.Screen name="Dossier" component={DossierScreen} getId={({ params }) => params.questionId} />
      <Root.Screen name="DossierSelection" component={DossierSelectionScreen} />
      <Root.Screen name="Settings" component={SettingsScreen} />
      <Root.Screen name="Tags" component={TagsScreen} />
      <Root.Screen name="Licences" component={LicencesScreen} />
    </Root.Navigator>
  );
}
